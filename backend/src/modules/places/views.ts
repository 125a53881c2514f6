import { countryName } from "@wayflag/contract/countries";
import { roundPosition } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import type { ShownPlace } from "./repository";

export function placeView(row: ShownPlace): Place {
  const { id, kind, name, region, countryCode, townId, townName } = row;
  const { lat, lng } = roundPosition(row, 3);
  return {
    id,
    kind,
    name,
    region,
    countryCode,
    countryName: countryCode && countryName(countryCode),
    lat,
    lng,
    town: townId && townName ? { id: townId, name: townName } : undefined,
  };
}
