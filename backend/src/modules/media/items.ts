import { offsetMinutesOf } from "@wayflag/contract/capture-time";
import { notFound, Refusal } from "@wayflag/contract/errors";
import { knownPosition } from "@wayflag/contract/geo";
import type { NewMediaItem, NewOrKeptItem, Rendition } from "@wayflag/contract/media";
import type { Context } from "@/core/context";
import type { Queries } from "@/core/database";
import {
  deleteItems,
  findHeldItems,
  insertItems,
  markClaimed,
  releaseUploads,
  updateItem,
  type NewItemRow,
  type StoredFile,
} from "./repository";

/** The post or travelogue that items belong to. */
interface Holder {
  holderId: string;
  ownerId: string;
}

const uploadKeysOf = (item: NewMediaItem): string[] =>
  item.type === "photo" ? [item.storageKey] : item.segmentKeys;

async function addItems(
  tx: Queries,
  holder: Holder,
  items: (NewMediaItem & { position: number })[],
): Promise<void> {
  const claimed = await markClaimed(tx, holder.ownerId, items.flatMap(uploadKeysOf));
  const unused = new Map(claimed.map((upload) => [upload.key, upload]));
  const missing: Record<string, string> = {};
  const rows: NewItemRow[] = [];

  for (const item of items) {
    const [first] = uploadKeysOf(item).map((key) => {
      const upload = unused.get(key);
      unused.delete(key);
      if (upload?.type !== item.type) missing[key] = `Upload this ${item.type} again.`;
      return upload;
    });
    if (!first) continue;
    rows.push({
      ...item,
      ...holder,
      ...(knownPosition(item) ?? { lat: null, lng: null }),
      width: first.width,
      height: first.height,
      thumbhash: first.thumbhash,
      takenAt: new Date(item.takenAt),
      utcOffsetMinutes: offsetMinutesOf(item.takenAt) ?? 0,
    });
  }
  if (Object.keys(missing).length > 0) {
    throw new Refusal(
      "upload_missing",
      "A file isn't among your unused uploads. Upload it again.",
      missing,
    );
  }
  if (!(await insertItems(tx, rows)))
    throw new Refusal("id_taken", "A media item's id is already in use.");
}

/**
 * Makes `wanted` the holder's items, in that order: new ones claim their uploads, and those left
 * out release theirs. After the transaction, `sweepUploads` removes the released files.
 */
export async function setHeldItems(
  tx: Queries,
  holder: Holder,
  wanted: NewOrKeptItem[],
): Promise<void> {
  const left = new Map((await findHeldItems(tx, holder.holderId)).map((row) => [row.id, row]));
  const added: (NewMediaItem & { position: number })[] = [];

  for (const [position, item] of wanted.entries()) {
    const held = left.get(item.id);
    left.delete(item.id);
    if (held) {
      if (held.position !== position) await updateItem(tx, item.id, { position });
    } else if ("type" in item) {
      added.push({ ...item, position });
    } else {
      throw new Refusal(
        "invalid_input",
        "An item is neither a whole new one nor one that is already here.",
      );
    }
  }
  if (added.length > 0) await addItems(tx, holder, added);
  if (left.size > 0) {
    await deleteItems(tx, [...left.keys()]);
    await releaseUploads(
      tx,
      [...left.values()].flatMap((row) => row.segmentKeys.concat(row.storageKey ?? [])),
    );
  }
}

/** Where one copy of an item lies. The caller has already judged who may look. */
export function itemFile(
  { storage }: Context,
  item: StoredFile | undefined,
  name: Rendition,
): string {
  if (!item?.storageKey || name === (item.type === "photo" ? "video.mp4" : "full.jpg"))
    throw notFound("file");
  return storage.pathOf(item.storageKey, name);
}
