import { z } from "zod";
import { cursor, endpoint } from "./endpoint";
import { inQuery, latitude, longitude } from "./geo";
import { place, placeId } from "./places";
import { post } from "./posts";

export const RADII_KM = [1, 5, 25] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 5;

/** It counts the posts that the viewer may see. A town's count includes its sights'. */
const countedPlace = place.extend({ postCount: z.number() });
export type CountedPlace = z.infer<typeof countedPlace>;

const nearbyPlace = countedPlace.extend({ distanceKm: z.number() });
export type NearbyPlace = z.infer<typeof nearbyPlace>;

const nearby = z.object({
  /** The place at the centre, if it has a name. */
  here: place.nullable(),
  /** Nearest first, and on the first page only. Where there are too many, those with posts stay. */
  places: z.array(nearbyPlace),
  /** By the distance of their places, then newest first. */
  posts: z.array(post.extend({ distanceKm: z.number() })),
});
export type Nearby = z.infer<typeof nearby>;

export const getNearby = endpoint({
  method: "GET",
  path: "/nearby",
  summary: "Places and posts around a position. With `placeId`, all of that place is included",
  input: z.object({
    lat: inQuery(latitude),
    lng: inQuery(longitude),
    radiusKm: inQuery(z.literal(RADII_KM, "The radius is 1, 5 or 25 km.")).default(
      DEFAULT_RADIUS_KM,
    ),
    placeId: placeId.optional(),
    cursor,
  }),
  data: nearby,
});

const placeDetail = countedPlace.extend({
  /** A town's sights, or a country's places that have posts. Those with most posts come first. */
  highlights: z.array(countedPlace),
});
export type PlaceDetail = z.infer<typeof placeDetail>;

export const getPlace = endpoint({
  method: "GET",
  path: "/places/:id",
  summary: "One place",
  input: z.object({ id: placeId }),
  data: placeDetail,
});

export const getPlacePosts = endpoint({
  method: "GET",
  path: "/places/:id/posts",
  summary: "The posts at a place, newest first. A town's include those at its sights",
  input: z.object({ id: placeId, cursor }),
  data: z.array(post),
});
