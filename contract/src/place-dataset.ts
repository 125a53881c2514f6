import type { PlaceKind } from "./places";

/** One place as the atlas writes it and the server loads it. */
export interface PlaceRecord {
  id: string;
  sourceId: string;
  kind: PlaceKind;
  name: string;
  otherNames: string[];
  region: string | null;
  countryCode: string;
  lat: number;
  lng: number;
  population: number;
  /** How people shorten the region, such as TX. */
  regionCode?: string;
  /** A sight's extent. A town's follows from its population. */
  radiusKm?: number;
  /** The town that a sight lies in. */
  town?: { id: string; name: string };
  /** How likely a search is to mean this place: about 3 for a village, 10 for Paris. */
  importance?: number;
  /** Countries and regions whose names should lead here, with this place's importance in that search. */
  highlightOf?: { name: string; importance: number }[];
}

export function isSettlement({ kind }: { kind: PlaceKind }): boolean {
  return kind === "town" || kind === "district";
}

/** How far from its centre a town can give its name: 10 km, and up to 25 for a city over a million. */
export function townReachKm(population: number): number {
  return Math.min(25, Math.max(10, Math.sqrt(population) / 100));
}

/** Unicode normalisation leaves these letters whole. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ħ: "h",
};

/** The form in which names are indexed and searched: no case, accents or punctuation. */
export function foldName(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼ`.\u00ad\u200b\u2060]/g, "")
    .replaceAll("&", " and ")
    .replace(/[øłđðıßæœþħ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim()
    .replace(/^the /, "");
}
