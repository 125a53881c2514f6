import type { MapFlag } from "./types";

/** True where others can see none of the posts. */
export function isPrivate({
  posts,
  privatePosts,
}: Pick<MapFlag, "posts" | "privatePosts">): boolean {
  return privatePosts === posts;
}

export function visitedCountries(flags: MapFlag[]): Set<string> {
  return new Set(flags.flatMap(({ countryCode }) => countryCode ?? []));
}
