import { countryName, countryNames } from "@wayflag/contract/countries";
import { distanceKm, type Position } from "@wayflag/contract/geo";
import { isSettlement, type PlaceRecord } from "@wayflag/contract/place-dataset";
import { groupBy } from "./group-by";
import { readSights, type Sight } from "./sights";
import { readTowns } from "./towns";

const COUNTRY_IMPORTANCE = 8.5;
/** Enough to follow the country or region itself, and to lead the villages that share its name. */
const HIGHLIGHT_IMPORTANCE = 5.8;
const HIGHLIGHTS_OF_A_KIND = 3;
const RADIANS = Math.PI / 180;

/** Size alone would bury Hallstatt. Names in many languages, and sights close by, show who visits. */
function rateTowns(towns: PlaceRecord[], sights: Sight[]): void {
  const sightsAt = groupBy(sights, ({ anchor }) => anchor.id);
  for (const town of towns) {
    const importance =
      Math.log10(Math.max(town.population, 500) * (2 + town.otherNames.length)) +
      0.5 * Math.log2(1 + (sightsAt.get(town.id)?.length ?? 0)) -
      (town.kind === "district" ? 0.5 : 0);
    town.importance = Math.round(importance * 100) / 100;
  }
}

/** Lets an area's names find its best-known towns and sights. */
function markHighlights(inArea: PlaceRecord[], names: string[]): void {
  const ranked = inArea.toSorted((a, b) => (b.importance ?? 0) - (a.importance ?? 0));
  const highlights = [true, false].flatMap((wanted) =>
    ranked.filter((place) => isSettlement(place) === wanted).slice(0, HIGHLIGHTS_OF_A_KIND),
  );
  for (const [rank, place] of highlights.entries()) {
    const importance = Math.min(HIGHLIGHT_IMPORTANCE, (place.importance ?? 0) - 3) - rank / 100;
    (place.highlightOf ??= []).push(...names.map((name) => ({ name, importance })));
  }
}

/** The middle of where a country's places spread, moved to the nearest one so that it is at home. */
function heartOf(places: PlaceRecord[]): Position {
  const squares = groupBy(places, ({ lat, lng }) => `${Math.floor(lat)} ${Math.floor(lng)}`);
  const spread = [...squares.values()].flatMap((square) => square.slice(0, 1));
  const mean = (of: (at: Position) => number): number =>
    spread.reduce((sum, at) => sum + of(at), 0) / spread.length;
  const east = mean(({ lng }) => Math.sin(lng * RADIANS));
  const greenwich = mean(({ lng }) => Math.cos(lng * RADIANS));
  const middle = { lat: mean(({ lat }) => lat), lng: Math.atan2(east, greenwich) / RADIANS };
  const { lat, lng } = places.reduce((a, b) =>
    distanceKm(middle, b) < distanceKm(middle, a) ? b : a,
  );
  return { lat, lng };
}

function countryRecord(countryCode: string, places: PlaceRecord[]): PlaceRecord[] {
  const name = countryName(countryCode);
  // Singapore and Monaco are found as the towns that they are.
  const namesake = places.find((place) => place.name === name);
  if (namesake && places.every((place) => distanceKm(namesake, place) < 50)) return [];
  return [
    {
      id: `country:${countryCode}`,
      sourceId: `iso3166:${countryCode}`,
      kind: "country",
      name,
      otherNames: countryNames(countryCode),
      region: null,
      countryCode,
      ...heartOf(places),
      population: 0,
      importance: COUNTRY_IMPORTANCE,
    },
  ];
}

/** Towns, sights and countries, each rated for search. */
export async function gatherPlaces(): Promise<PlaceRecord[]> {
  const towns = await readTowns();
  const sights = await readSights(towns);
  rateTowns(towns, sights);
  const places = [...towns, ...sights.map(({ record }) => record)];

  const countries = [...groupBy(places, ({ countryCode }) => countryCode)];
  for (const [code, inCountry] of countries) {
    markHighlights(inCountry, countryNames(code));
    for (const [name, inRegion] of groupBy(inCountry, ({ region }) => region ?? ""))
      if (name) markHighlights(inRegion, [name]);
  }
  return [...places, ...countries.flatMap(([code, inCountry]) => countryRecord(code, inCountry))];
}
