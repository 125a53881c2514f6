import { z } from "zod";
import type { MemberSpace } from "@/lib/space/member-space";
import { sourceKeysOf, type DraftItem } from "../lib/draft";

const parcel = z.object({
  /** The key of the source file. */
  id: z.string(),
  filterId: z.string().nullable(),
  /** The file that goes up: a photo's export, or a video segment itself. */
  fileKey: z.string(),
  /** Set once the server has it, so that it is never sent again. */
  storageKey: z.string().optional(),
});
export type Parcel = z.infer<typeof parcel>;

/** Files that are ready to go up, or have gone. */
export const PARCELS = { name: "parcels", schema: parcel };

/** Removes all that the device keeps for these items, but for what `kept` still uses. */
export async function removeItemFiles(
  space: MemberSpace,
  items: DraftItem[],
  kept: DraftItem[] = [],
): Promise<void> {
  const keptKeys = new Set(kept.flatMap(sourceKeysOf));
  const parcels = space.collection(PARCELS);
  for (const item of items) {
    for (const sourceKey of sourceKeysOf(item).filter((key) => !keptKeys.has(key))) {
      if (item.type === "photo") await space.files.remove(item.previewKey);
      const packed = await parcels.readStored(sourceKey);
      if (packed) await space.files.remove(packed.fileKey);
      await space.files.remove(sourceKey);
      await parcels.remove(sourceKey);
    }
  }
}
