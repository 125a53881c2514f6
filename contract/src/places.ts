import { z } from "zod";
import { endpoint } from "./endpoint";
import { inQuery, latitude, longitude, position } from "./geo";
import { typedText } from "./text";

export const placeId = z.string().regex(/^[\w.:-]{1,80}$/, "This isn't a place's id.");

const placeKind = z.enum([
  "town",
  "district",
  "landmark",
  "park",
  "peak",
  "lake",
  "falls",
  "beach",
  "island",
  "region",
  "country",
  "unnamed",
]);
export type PlaceKind = z.infer<typeof placeKind>;

export const place = z.object({
  id: z.string(),
  kind: placeKind,
  name: z.string(),
  region: z.string().nullable(),
  /** Null only for an unnamed place at sea. */
  countryCode: z.string().nullable(),
  countryName: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  town: z.object({ id: z.string(), name: z.string() }).optional(),
});
export type Place = z.infer<typeof place>;

/** A chosen place, or a position for the server to name. Neither means no place. */
export const placeChoice = z.object({ placeId: placeId.nullish(), placeAt: position.nullish() });
export type PlaceChoice = z.infer<typeof placeChoice>;

const placeLookup = z.object({ place, alternatives: z.array(place) });
export type PlaceLookup = z.infer<typeof placeLookup>;

export const reversePlace = endpoint({
  method: "GET",
  path: "/places/reverse",
  summary: "Name a position",
  input: z.object({ lat: inQuery(latitude), lng: inQuery(longitude) }),
  data: placeLookup,
});

export const searchPlaces = endpoint({
  method: "GET",
  path: "/places/search",
  summary: "Find places by name, best first",
  input: z.object({
    q: typedText({ max: 100, singleLine: true }),
    lat: inQuery(latitude).optional(),
    lng: inQuery(longitude).optional(),
  }),
  data: z.array(place),
});
