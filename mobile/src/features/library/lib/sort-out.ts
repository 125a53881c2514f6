import { POST_FULL } from "@/features/drafts/lib/draft";
import type { PickedFile, Problem } from "./types";

export interface Sorted<Good> {
  good: Good[];
  problems: Problem[];
}

/** Its message follows the file's name, as in "a.jpg is empty." */
export class Unusable extends Error {}

/** Photos that are decoded together take less memory than one of 48 megapixels does. */
const AT_ONCE = { files: 3, pixels: 40_000_000 };

interface Sized {
  file: PickedFile;
  /** A file without them is worked on alone. */
  pixels?: number;
}

function takeGroup<Given extends Sized>(waiting: Given[], room: number): Given[] {
  let total = 0;
  const fitting = waiting
    .slice(0, Math.min(room, AT_ONCE.files))
    .filter(({ pixels = Infinity }) => (total += pixels) <= AT_ONCE.pixels);
  return waiting.splice(0, Math.max(1, fitting.length));
}

/** Keeps the order, and stops at `room` good ones. A bad file costs only itself. */
export async function sortOut<Given extends Sized, Good>(
  all: Given[],
  work: (given: Given) => Promise<Good>,
  room = Infinity,
): Promise<Sorted<Good>> {
  const { good, problems }: Sorted<Good> = { good: [], problems: [] };
  const waiting = [...all];
  while (waiting.length > 0 && good.length < room) {
    const outcomes = takeGroup(waiting, room - good.length).map((given) =>
      work(given).then(
        (made) => ({ made }),
        (error: unknown): Problem => ({
          name: given.file.name,
          reason: error instanceof Unusable ? error.message : "can't be read.",
        }),
      ),
    );
    for (const outcome of await Promise.all(outcomes)) {
      if ("made" in outcome) good.push(outcome.made);
      else problems.push(outcome);
    }
  }
  for (const { file } of waiting)
    problems.push({ name: file.name, reason: `didn't fit. ${POST_FULL}` });
  return { good, problems };
}
