import { z } from "zod";
import { byId, cursor, endpoint, noInput } from "./endpoint";
import { placeId } from "./places";
import { post } from "./posts";

/** A place where the member has published. */
const flag = z.object({
  placeId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  countryCode: z.string().nullable(),
  /** The town that a sight counts as. */
  townId: z.string().optional(),
  posts: z.number(),
  privatePosts: z.number(),
  /** The flag's only post. Ids don't compress, so it is left out unless it is among the member's newest 300. */
  postId: z.string().optional(),
});
export type Flag = z.infer<typeof flag>;

const footprintCounts = z.object({ countries: z.number(), cities: z.number(), posts: z.number() });
export type FootprintCounts = z.infer<typeof footprintCounts>;

const footprints = footprintCounts.extend({
  flags: z.array(flag),
  countryNames: z.record(z.string(), z.string()),
});
export type Footprints = z.infer<typeof footprints>;

export function countriesOf(flags: Flag[]): string[] {
  return [...new Set(flags.map(({ countryCode }) => countryCode))].filter((code) => code !== null);
}

export function countFootprints(flags: Flag[]): FootprintCounts {
  return {
    countries: countriesOf(flags).length,
    cities: new Set(flags.map((counted) => counted.townId ?? counted.placeId)).size,
    posts: flags.reduce((sum, { posts }) => sum + posts, 0),
  };
}

export const getFootprints = endpoint({
  method: "GET",
  path: "/me/footprints",
  summary: "Your counters, and a flag for each place where you have published",
  input: noInput,
  data: footprints,
});

const MOST_FLAGS_AT_ONCE = 100;

export const getPostsAtFlags = endpoint({
  method: "GET",
  path: "/me/footprints/posts",
  summary: "Your posts at some flags, newest first. `placeIds` is separated by commas",
  input: z.object({
    placeIds: z
      .string()
      .transform((list) => list.split(","))
      .pipe(
        z.array(placeId).max(MOST_FLAGS_AT_ONCE, `Ask for at most ${MOST_FLAGS_AT_ONCE} places.`),
      ),
    cursor,
  }),
  data: z.array(post),
});

export const getMemberCounts = endpoint({
  method: "GET",
  path: "/users/:id/footprints",
  summary: "A member's counters, from the posts that you may see",
  input: byId,
  data: footprintCounts,
});
