import { countryName } from "@wayflag/contract/countries";
import {
  countFootprints,
  countriesOf,
  type Flag,
  type FootprintCounts,
  type Footprints,
} from "@wayflag/contract/footprints";
import type { Post } from "@wayflag/contract/posts";
import type { Caller, Context, Viewer } from "@/core/context";
import type { Database } from "@/core/database";
import { timeCursor, type Page } from "@/core/paging";
import { placesWithIds } from "@/modules/places/remembered";
import { postPage } from "@/modules/posts/views";
import { findFlags, findPageAtFlags } from "./repository";

async function flagsOf(db: Database, authorId: string, viewerId: string): Promise<Flag[]> {
  const found = await findFlags(db, { authorId, viewerId });
  if (!found) return [];
  const places = await placesWithIds(db, found.placeIds);
  return found.placeIds.map((placeId, index) => {
    const place = places[index];
    if (!place) throw new Error("A post's place is missing");
    const { name, lat, lng, countryCode, town } = place;
    return {
      placeId,
      name,
      lat,
      lng,
      countryCode,
      townId: town?.id,
      posts: found.posts[index] ?? 0,
      privatePosts: found.privatePosts[index] ?? 0,
      postId: found.postIds[index] ?? undefined,
    };
  });
}

export async function readFootprints({ db }: Context, { memberId }: Viewer): Promise<Footprints> {
  const flags = await flagsOf(db, memberId, memberId);
  return {
    ...countFootprints(flags),
    flags,
    countryNames: Object.fromEntries(countriesOf(flags).map((code) => [code, countryName(code)])),
  };
}

/** A blocked, suspended or unknown member has no posts to see, and so counts nothing. */
export async function readMemberCounts(
  { db }: Context,
  authorId: string,
  { memberId }: Viewer,
): Promise<FootprintCounts> {
  return countFootprints(await flagsOf(db, authorId, memberId));
}

export async function readPostsAtFlags(
  context: Context,
  { placeIds, cursor }: { placeIds: string[]; cursor?: string },
  caller: Caller,
): Promise<Page<Post[]>> {
  const { memberId } = caller.viewer;
  const rows = await findPageAtFlags(context.db, {
    authorId: memberId,
    viewerId: memberId,
    placeIds: [...new Set(placeIds)],
    ...timeCursor(cursor),
  });
  return postPage(context, rows, caller);
}
