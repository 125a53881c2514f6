import { z } from "zod";
import { distanceKm, position, roundPosition, type Position } from "./geo";
import type { Place } from "./places";

/** A photo further than this from its place was re-tagged, and its position stays private. */
export const WALK_REACH_KM = 60;

export const travelRoute = z.object({
  /** A walk stays within one place, and joins its photos' positions. */
  kind: z.enum(["places", "walk"]),
  stops: z.array(position),
  distanceKm: z.number(),
});
export type TravelRoute = z.infer<typeof travelRoute>;

function through(kind: TravelRoute["kind"], points: Position[]): TravelRoute {
  const route: TravelRoute = { kind, stops: [], distanceKm: 0 };
  for (const stop of points.map((point) => roundPosition(point, 3))) {
    const previous = route.stops.at(-1);
    if (previous?.lat === stop.lat && previous.lng === stop.lng) continue;
    route.distanceKm += previous ? distanceKm(previous, stop) : 0;
    route.stops.push(stop);
  }
  return route;
}

/** Null unless the positions make a line: one point alone would only give a position away. */
export function walkThrough(positions: Position[]): TravelRoute | null {
  const walk = through("walk", positions);
  return walk.stops.length > 1 ? walk : null;
}

/** The route of a travelogue's photos, given in order. */
export function routeOf(
  photos: { place: Place | null; position: Position | null }[],
  showsWalk: boolean,
): TravelRoute {
  const places = photos.flatMap(({ place }) => place ?? []);
  const staysInOnePlace = new Set(places.map(({ id }) => id)).size === 1;
  const steps = photos.flatMap(({ place, position: at }) =>
    place && at && distanceKm(place, at) <= WALK_REACH_KM ? at : [],
  );
  return (showsWalk && staysInOnePlace ? walkThrough(steps) : null) ?? through("places", places);
}
