import { z } from "zod";

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const position = z.object({ lat: latitude, lng: longitude });
export type Position = z.infer<typeof position>;

/** A number as a query string carries it. Unlike coercion, this doesn't read "" as 0. */
export function inQuery<Value extends number>(
  schema: z.ZodType<Value, number>,
): z.ZodType<Value, number | string> {
  return z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(schema);
}

export const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: Position, to: Position): number {
  const northSouth = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const chord = northSouth + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function roundPosition({ lat, lng }: Position, decimals: number): Position {
  const scale = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  const round = (degrees: number): number => Math.round(degrees * scale) / scale + 0;
  return { lat: round(lat), lng: round(lng) };
}

/** Cameras without a fix write nothing, NaN or exactly 0, 0. */
export function knownPosition(recorded: {
  lat?: number | null;
  lng?: number | null;
}): Position | null {
  const { data } = position.safeParse(recorded);
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}
