import type { Position } from "@wayflag/contract/geo";
import { foldName } from "@wayflag/contract/place-dataset";
import type { Place } from "@wayflag/contract/places";
import type { Database } from "@/core/database";
import { placeView } from "../views";
import { findByMisspelling, findByName, MOST_RESULTS, type Misspelling } from "./repository";
import { soundOf } from "./sound";

/** About what a village scores for its whole name. Below it, a slip of the finger is likelier. */
const CONVINCING_SCORE = 6;
const MOST_WORDS_IN_A_NAME = 8;
const CORRECTED_LENGTHS = { shortest: 4, longest: 40 };

/** Folded text holds no `%`, `_` or `\`, so it is safe inside a LIKE pattern. */
const inThisOrder = (words: string[]): string => words.map((word) => `% ${word}`).join("") || "%";

/** "london ontario" is one name, or London in Ontario. */
function readingsOf(folded: string): { names: string[]; patterns: string[] } {
  const words = folded.split(" ");
  const cuts = words
    .map((_, index) => words.length - index)
    .filter((cut) => cut <= MOST_WORDS_IN_A_NAME || cut === words.length);
  return {
    names: cuts.map((cut) => words.slice(0, cut).join(" ")),
    patterns: cuts.map((cut) => inThisOrder(words.slice(cut))),
  };
}

/** Allows one wrong, missing or extra letter, or one swapped pair, in the part before any comma. */
function misspellingOf(typed: string): Misspelling | null {
  const [name = "", ...qualifiers] = typed.split(/[,，、،]/).map(foldName);
  const letters = [...name];
  const { length } = letters;
  if (length < CORRECTED_LENGTHS.shortest || length > CORRECTED_LENGTHS.longest) return null;

  const edited = (at: number, removed: number, ...added: string[]): string =>
    letters.toSpliced(at, removed, ...added).join("");
  // The middle letter belongs to neither side, so that no swap can touch both.
  const middle = Math.floor(length / 2);
  return {
    start: letters.slice(0, middle).join(""),
    reversedEnd: letters
      .slice(middle + 1)
      .reverse()
      .join(""),
    lengths: [length - 1, length, length + 1],
    corrections: [
      `${name}_`,
      ...letters.flatMap((letter, at) => [
        edited(at, 1, "_"),
        edited(at, 0, "_"),
        edited(at, 1),
        edited(at, 2, letters[at + 1] ?? "", letter),
      ]),
    ],
    pattern: inThisOrder(qualifiers.filter(Boolean)),
  };
}

export async function searchByName(
  db: Database,
  typed: string,
  { lat, lng }: Partial<Position>,
): Promise<Place[]> {
  const folded = foldName(typed);
  if (!folded) return [];
  const near = { lat: lat ?? null, lng: lng ?? null };

  const matches = await findByName(db, { ...readingsOf(folded), start: folded, ...near });
  const misspelling = (matches[0]?.score ?? 0) < CONVINCING_SCORE && misspellingOf(typed);
  if (misspelling) matches.push(...(await findByMisspelling(db, { ...misspelling, ...near })));
  // "amsterdm netherlands" may lack only its comma.
  const qualified =
    matches.length === 0 && folded.includes(" ") && misspellingOf(folded.replace(/ (?=\S+$)/, ","));
  if (qualified) matches.push(...(await findByMisspelling(db, { ...qualified, ...near })));
  const sound = matches.length === 0 && soundOf(folded);
  if (sound)
    matches.push(
      ...(await findByName(db, { names: [sound], patterns: ["%"], start: `${sound} `, ...near })),
    );

  return matches
    .sort((a, b) => b.score - a.score)
    .filter(({ id }, index) => matches.findIndex((match) => match.id === id) === index)
    .slice(0, MOST_RESULTS)
    .map(placeView);
}
