import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const formatDay = (day: string, pattern: string): string => format(parseISO(day), pattern);

/** "3–9 April" or "11 Jun – 10 Jul 2015". This year goes without saying. */
export function dayRange(first: string, last: string, today: Date = new Date()): string {
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  const year = sameYear && last.startsWith(String(today.getFullYear())) ? "" : " yyyy";
  if (first === last) return formatDay(last, `d MMMM${year}`);
  if (first.slice(0, 7) === last.slice(0, 7))
    return `${formatDay(first, "d")}–${formatDay(last, `d MMMM${year}`)}`;
  return `${formatDay(first, sameYear ? "d MMM" : "d MMM yyyy")} – ${formatDay(last, `d MMM${year}`)}`;
}

/** "Day 3 · Thursday 11 June". */
export function dayHeading(day: string, firstDay: string): string {
  return `Day ${differenceInCalendarDays(parseISO(day), parseISO(firstDay)) + 1} · ${formatDay(day, "EEEE d MMMM")}`;
}

/** The earliest and the latest. Across the date line they need not be the first and the last. */
export function daySpan(days: string[]): [first: string, last: string] {
  const sorted = [...new Set(days)].sort();
  return [sorted[0] ?? "", sorted.at(-1) ?? ""];
}

export interface Chapter<Block> {
  day: string | undefined;
  blocks: Block[];
}

/** Splits blocks where the day changes. A text, which has no day, introduces the photo after it. */
export function intoChapters<Block>(
  blocks: Block[],
  dayOf: (block: Block) => string | undefined,
): Chapter<Block>[] {
  const chapters: Chapter<Block>[] = [];
  for (const block of [...blocks].reverse()) {
    const [day, next] = [dayOf(block), chapters.at(-1)];
    if (next && (!day || !next.day || day === next.day)) {
      next.day ??= day;
      next.blocks.push(block);
    } else {
      chapters.push({ day, blocks: [block] });
    }
  }
  return chapters.reverse().map((chapter) => ({ ...chapter, blocks: chapter.blocks.reverse() }));
}
