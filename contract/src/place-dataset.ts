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
    .replace(/[\u0300-\u036f'’ʻ.]/g, "")
    .replace(/[øłđðıßæœþħ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}
