import { notFound } from "@wayflag/contract/errors";
import type { PlaceDetail } from "@wayflag/contract/nearby";
import type { Post } from "@wayflag/contract/posts";
import type { Caller, Context, Viewer } from "@/core/context";
import type { Queries } from "@/core/database";
import { timeCursor, type Page } from "@/core/paging";
import type { SizedPlace } from "@/modules/places/repository";
import { placeWithId } from "@/modules/places/service";
import { placeView } from "@/modules/places/views";
import { postPage } from "@/modules/posts/views";
import { wholeOf } from "../scope";
import { findCountryPage, findLeadingParts, findPlacePage } from "./repository";

export async function requirePlace(db: Queries, id: string): Promise<SizedPlace> {
  const place = await placeWithId(db, id);
  if (!place) throw notFound("place");
  return place;
}

export async function readPlace({ db }: Context, id: string, viewer: Viewer): Promise<PlaceDetail> {
  const place = await requirePlace(db, id);
  const parts = await findLeadingParts(db, { ...wholeOf(place), viewerId: viewer.memberId });
  return {
    ...placeView(place),
    postCount: parts[0]?.totalPosts ?? 0,
    highlights: parts
      .filter((part) => part.id !== id)
      .map((part) => ({ ...placeView(part), postCount: part.postCount })),
  };
}

export async function readPlacePosts(
  context: Context,
  { id, cursor }: { id: string; cursor?: string },
  caller: Caller,
): Promise<Page<Post[]>> {
  const whole = wholeOf(await requirePlace(context.db, id));
  const findPage = whole.wholeCountry ? findCountryPage : findPlacePage;
  const rows = await findPage(context.db, {
    ...whole,
    ...timeCursor(cursor),
    viewerId: caller.viewer.memberId,
  });
  return postPage(context, rows, caller);
}
