import { countryName } from "@wayflag/contract/countries";
import {
  countFootprints,
  type FootprintCounts,
  type Footprints,
} from "@wayflag/contract/footprints";
import { roundPosition } from "@wayflag/contract/geo";
import type { Post } from "@wayflag/contract/posts";
import type { Caller, Context, Viewer } from "@/core/context";
import { timeCursor, type Page } from "@/core/paging";
import { postPage } from "@/modules/posts/views";
import { findFlags, findPageAtFlags } from "./repository";

const MOST_POST_IDS = 300;

export async function readFootprints({ db }: Context, { memberId }: Viewer): Promise<Footprints> {
  const rows = await findFlags(db, { authorId: memberId, viewerId: memberId });
  const withPostId = new Set(
    rows
      .filter(({ posts }) => posts === 1)
      .sort((a, b) => b.latest - a.latest)
      .slice(0, MOST_POST_IDS),
  );
  const countryCodes = new Set(rows.flatMap(({ countryCode }) => countryCode ?? []));
  return {
    ...countFootprints(rows),
    flags: rows.map((row) => ({
      ...row,
      ...roundPosition(row, 3),
      townId: row.townId ?? undefined,
      postId: withPostId.has(row) ? row.postId : undefined,
    })),
    countryNames: Object.fromEntries([...countryCodes].map((code) => [code, countryName(code)])),
  };
}

/** A blocked, suspended or unknown member has no posts to see, and so counts nothing. */
export async function readMemberCounts(
  { db }: Context,
  authorId: string,
  { memberId }: Viewer,
): Promise<FootprintCounts> {
  return countFootprints(await findFlags(db, { authorId, viewerId: memberId }));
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
    placeIds,
    ...timeCursor(cursor),
  });
  return postPage(context, rows, caller);
}
