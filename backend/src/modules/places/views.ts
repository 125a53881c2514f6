import { roundPosition } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import type { ShownPlace } from "./repository";

const countryNames = new Intl.DisplayNames("en", { type: "region" });

export function placeView(row: ShownPlace): Place {
  const { id, kind, name, region, countryCode, townId, townName } = row;
  return {
    id,
    kind,
    name,
    region,
    countryCode,
    countryName: countryCode && (countryNames.of(countryCode) ?? countryCode),
    ...roundPosition(row, 3),
    town: townId && townName ? { id: townId, name: townName } : undefined,
  };
}
