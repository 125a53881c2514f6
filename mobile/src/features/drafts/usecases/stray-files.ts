import { z } from "zod";
import type { MemberSpace } from "@/lib/space/member-space";
import { sourceKeysOf, type DraftItem } from "../lib/draft";
import { PARCELS } from "./item-files";

/** A file that no draft has yet may be on its way into one, in another browser tab. */
const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

const STRAYS = { name: "strays", schema: z.object({ id: z.string(), foundAt: z.number() }) };

/** A source file, its preview and its export differ only after the first dot. */
const familyOf = (key: string): string => key.replace(/\..*/, "");

/** Removes the files that an import or a tidying left behind when the app was killed. */
export async function sweepStrayFiles(space: MemberSpace, inUse: DraftItem[]): Promise<void> {
  const used = new Set(inUse.flatMap(sourceKeysOf).map(familyOf));
  const unused = new Set((await space.files.keys()).filter((key) => !used.has(familyOf(key))));
  const strays = space.collection(STRAYS);
  await strays.loaded;
  const now = space.clock.now();

  for (const { id } of strays.all()) if (!unused.has(id)) await strays.remove(id);
  for (const id of unused) {
    const stray = strays.get(id);
    if (!stray) {
      await strays.put({ id, foundAt: now });
    } else if (now - stray.foundAt > GRACE_MS) {
      await space.collection(PARCELS).remove(id);
      await space.files.remove(id);
      await strays.remove(id);
    }
  }
}
