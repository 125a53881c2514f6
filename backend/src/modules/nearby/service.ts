import { z } from "zod";
import type { getNearby, Nearby } from "@wayflag/contract/nearby";
import { placeId } from "@wayflag/contract/places";
import type { Caller, Context } from "@/core/context";
import { pageOf, readCursor, timeCursor, type Page, type TimeCursor } from "@/core/paging";
import { coverCircle } from "@/modules/places/circles";
import { placesAt } from "@/modules/places/service";
import { placeView } from "@/modules/places/views";
import { postView } from "@/modules/posts/views";
import { requirePlace } from "./place-page/service";
import { findPlacesAround, findPostsInTurn } from "./repository";
import { wholeOf } from "./scope";

const MOST_PLACES = 40;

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

export async function readNearby(
  context: Context,
  input: z.output<typeof getNearby.input>,
  caller: Caller,
): Promise<Page<Nearby>> {
  const { db } = context;
  const centre = { lat: input.lat, lng: input.lng };
  const page = { ...startOfPage(input.cursor), viewerId: caller.viewer.memberId };

  const chosen = input.placeId ? await requirePlace(db, input.placeId) : undefined;
  const here = chosen ?? (await placesAt(db, centre))[0];
  // The radius counts from the edge of a chosen park or island.
  const radiusKm = input.radiusKm + (chosen?.radiusKm ?? 0);
  const around = await findPlacesAround(db, {
    ...page,
    ...centre,
    ...wholeOf(chosen),
    radiusKm,
    cells: coverCircle(centre, radiusKm),
    standingIn: [here?.id, here?.townId].flatMap((id) => id ?? []),
    mostListed: input.cursor ? 0 : MOST_PLACES,
  });

  const next = around.filter(({ isNext }) => isNext);
  const placeIds = next.map(({ id }) => id);
  const found = next.length > 0 ? await findPostsInTurn(db, { ...page, placeIds }) : [];
  const inOrder = [];
  for (const place of next) {
    for (const post of found) if (post.place?.id === place.id) inOrder.push({ post, place });
  }

  return pageOf(inOrder, ({ post, place }) => [
    place.distanceKm,
    place.id,
    post.createdAt,
    post.id,
  ]).with((shown) => ({
    here: here && here.kind !== "unnamed" ? placeView(here) : null,
    places: around
      .filter(({ isListed }) => isListed)
      .map((place) =>
        Object.assign(placeView(place), {
          postCount: place.postCount,
          distanceKm: toMetre(place.distanceKm),
        }),
      ),
    posts: shown.map(({ post, place }) =>
      Object.assign(postView(context, post, caller), { distanceKm: toMetre(place.distanceKm) }),
    ),
  }));
}
