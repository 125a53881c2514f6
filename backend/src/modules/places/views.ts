import { countryName } from "@wayflag/contract/countries";
import { roundPosition } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import type { ShownPlace } from "./repository";

export function placeView(row: ShownPlace): Place {
  const { id, kind, name, region, countryCode, townId, townName } = row;
  return {
    id,
    kind,
    name,
    region,
    countryCode,
    countryName: countryCode && countryName(countryCode),
    ...roundPosition(row, 3),
    town: townId && townName ? { id: townId, name: townName } : undefined,
  };
}
