import { countFootprints, type Flag } from "@wayflag/contract/footprints";
import { mapRenderer } from "@/canvas/map";
import { labelCounts } from "@/components/CounterTiles";
import { pictureSharing } from "../device/share-picture";

export interface SharePicture {
  uri: string;
  description: string;
}

function withoutPrivate(flags: Flag[]): Flag[] {
  return flags
    .map((flag) => ({ ...flag, posts: flag.posts - flag.privatePosts, privatePosts: 0 }))
    .filter(({ posts }) => posts > 0);
}

/** Unless they are asked for, private posts leave no flag, tint no country and count for nothing. */
export async function makeSharePicture(
  name: string,
  allFlags: Flag[],
  withPrivate: boolean,
): Promise<SharePicture> {
  const flags = withPrivate ? allFlags : withoutPrivate(allFlags);
  const counters = labelCounts(countFootprints(flags));
  const { skia, materials } = await mapRenderer.load();
  const figures = counters.map(({ value, label }) => `${value} ${label.toLowerCase()}`);
  return {
    uri: await skia.drawPoster(materials, { name, flags, counters }),
    description: `Your map with ${figures.join(", ")}`,
  };
}

export function handOverPicture({ uri }: SharePicture): Promise<boolean> {
  return pictureSharing.handOver(uri, "wayflag-footprints.png");
}
