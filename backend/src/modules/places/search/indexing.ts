import { countryNames } from "@wayflag/contract/countries";
import { foldName, type PlaceRecord } from "@wayflag/contract/place-dataset";
import { soundOf } from "./sound";

export const TOP_TIER = 9;

/** People guess at the spelling of places that they have heard of. */
const HEARD_OF_IMPORTANCE = 5.5;

interface Scores {
  whole: number;
  begun: number;
}

interface IndexedName extends Scores {
  folded: string;
  tier: number;
}

const ownName = (importance: number): Scores => ({ whole: importance + 3, begun: importance - 1 });

/** A great city has a hundred other names, and "Bali" is one of Paris's, so these count for less. */
const otherName = (importance: number): Scores => ({
  whole: Math.min(importance + 2, 9.5 + importance / 50),
  begun: importance * 0.55,
});

const OTHER_SPELLINGS = new Map(
  Object.entries({ saint: "st", sankt: "st", st: "saint", mount: "mt", fort: "ft", ko: "koh" }),
);
const SPELT_TWO_WAYS = new RegExp(`\\b(${[...OTHER_SPELLINGS.keys()].join("|")})(?= )`, "g");

/** The rows under which search finds a place. A name that comes twice keeps its first scores. */
export function indexedNames(place: PlaceRecord): IndexedName[] {
  const importance = place.importance ?? Math.log10(Math.max(place.population, 1000));
  const names = new Map<string, IndexedName>();
  function add(folded: string, { whole, begun }: Scores): void {
    const tier = Math.max(0, Math.min(TOP_TIER, Math.floor(begun)));
    if (folded && !names.has(folded)) names.set(folded, { folded, whole, begun, tier });
  }

  const own = foldName(place.name);
  const respelt = own.replace(SPELT_TWO_WAYS, (word) => OTHER_SPELLINGS.get(word) ?? word);
  for (const name of [own, respelt]) add(name, ownName(importance));
  for (const name of place.otherNames) add(foldName(name), otherName(importance));
  for (const area of place.highlightOf ?? []) add(foldName(area.name), ownName(area.importance));
  if (importance >= HEARD_OF_IMPORTANCE) add(soundOf(own), { whole: importance, begun: 0 });
  return [...names.values()];
}

/** Each word has a space on both sides, so that a pattern can ask for a word or for its start. */
export function qualifiersOf({ kind, town, region, regionCode, countryCode }: PlaceRecord): string {
  const shortRegion = regionCode ?? (region?.includes(" ") ? region.replace(/[^A-Z]/g, "") : "");
  const words = [kind, town?.name, region, shortRegion, ...countryNames(countryCode), countryCode];
  return ` ${foldName(words.join(" "))} `;
}
