import { z } from "zod";
import type { getNearby, Nearby } from "@wayflag/contract/nearby";
import { placeId } from "@wayflag/contract/places";
import type { Caller, Context } from "@/core/context";
import {
  PAGE_FETCH_SIZE,
  pageOf,
  readCursor,
  timeCursor,
  type Page,
  type TimeCursor,
} from "@/core/paging";
import { placeView } from "@/modules/places/views";
import { postView } from "@/modules/posts/views";
import { countNeighbours, type CountedNeighbour } from "./counting";
import { requirePlace } from "./place-page/service";
import { findPostsInTurn } from "./repository";
import { MOST_LISTED, nearerFirst, surroundingsOf } from "./surroundings";

const sortKey = z.tuple([
  z.number().min(0),
  placeId,
  z.iso.datetime().refine((time) => time >= "1970"),
  z.guid(),
]);

function startOfPage(cursor?: string): TimeCursor & { fromKm: number; fromPlaceId: string } {
  if (!cursor) return { fromKm: 0, fromPlaceId: "", ...timeCursor(undefined) };
  const [fromKm, fromPlaceId, beforeTime, beforeId] = readCursor(cursor, sortKey);
  return { fromKm, fromPlaceId, beforeTime: new Date(beforeTime).toISOString(), beforeId };
}

const toMetre = (km: number): number => Math.round(km * 1000) / 1000;

/** Where there are too many, the place at the centre stays, and then those with posts. */
function listed(neighbours: CountedNeighbour[]): CountedNeighbour[] {
  return [
    ...neighbours.filter(({ isHere }) => isHere),
    ...neighbours.filter(({ isHere, postCount }) => !isHere && postCount > 0),
    ...neighbours.filter(({ isHere, postCount }) => !isHere && postCount === 0),
  ]
    .slice(0, MOST_LISTED)
    .sort(nearerFirst);
}

export async function readNearby(
  context: Context,
  input: z.output<typeof getNearby.input>,
  caller: Caller,
): Promise<Page<Nearby>> {
  const { db } = context;
  const page = { viewerId: caller.viewer.memberId, ...startOfPage(input.cursor) };
  const { viewerId, fromKm, fromPlaceId } = page;
  const surroundings = await surroundingsOf(db, {
    centre: { lat: input.lat, lng: input.lng },
    radiusKm: input.radiusKm,
    chosen: input.placeId ? await requirePlace(db, input.placeId) : undefined,
    viewerId,
    fromKm,
    fromPlaceId,
  });
  const { here } = surroundings;
  const neighbours = await countNeighbours(db, surroundings, viewerId);

  const next = neighbours
    .filter(({ ownPosts }) => ownPosts > 0)
    // The first of them may have no posts left after the cursor.
    .slice(0, PAGE_FETCH_SIZE + 1);
  const placeIds = next.map(({ place }) => place.id);
  const found = next.length > 0 ? await findPostsInTurn(db, { placeIds, ...page }) : [];
  const inOrder = [];
  for (const { place, km } of next) {
    for (const post of found) if (post.place?.id === place.id) inOrder.push({ post, place, km });
  }

  return pageOf(inOrder, ({ post, place, km }) => [km, place.id, post.createdAt, post.id]).with(
    (shown) => ({
      here: here && here.kind !== "unnamed" ? placeView(here) : null,
      places: (input.cursor ? [] : listed(neighbours)).map(({ place, postCount, km }) =>
        Object.assign(placeView(place), { postCount, distanceKm: toMetre(km) }),
      ),
      posts: shown.map(({ post, km }) =>
        Object.assign(postView(context, post, caller), { distanceKm: toMetre(km) }),
      ),
    }),
  );
}
