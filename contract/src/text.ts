import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

/** Twice the longest emoji. Anything longer is a tower of combining marks. */
const CODE_UNITS_PER_CHARACTER = 32;

/** Control characters and halves of surrogate pairs, some of which PostgreSQL cannot store. */
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
/** Word processors and notes apps have line breaks of their own. */
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function tidy(typed: string): string {
  return typed.replace(LINE_BREAK, "\n").replace(UNPRINTABLE, "").trim();
}

/** Characters as people see them: a family emoji is one. */
export function countCharacters(typed: string): number {
  return countGraphemes(tidy(typed));
}

function fits(value: string, max: number): boolean {
  if (value.length > max * CODE_UNITS_PER_CHARACTER) return false;
  const characters = countGraphemes(value);
  if (characters > max) return false;
  // Splitting takes seven times as long as counting, and most text has no room for a tower.
  return (
    value.length - characters < CODE_UNITS_PER_CHARACTER ||
    [...splitGraphemes(value)].every(({ length }) => length <= CODE_UNITS_PER_CHARACTER)
  );
}

interface TextRules {
  max: number;
  /** The message for an empty value. Without one, the text may be empty. */
  required?: string;
  singleLine?: boolean;
}

/** Text that a member types. */
export function typedText({ max, required, singleLine }: TextRules): z.ZodString {
  return z
    .string()
    .overwrite((typed) => (singleLine ? tidy(typed).replace(/\s+/g, " ") : tidy(typed)))
    .refine((value) => !required || VISIBLE.test(value), required)
    .refine((value) => fits(value, max), `Use at most ${max} characters.`);
}
