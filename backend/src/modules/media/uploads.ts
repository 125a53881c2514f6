import { createReadStream, createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { Refusal } from "@wayflag/contract/errors";
import { pictureFormatOf, SIGNATURE_BYTES, videoFormatOf } from "@wayflag/contract/file-format";
import type { Context } from "@/core/context";
import { inTransaction } from "@/core/database";
import { newStorageKey } from "@/core/storage";
import { deleteExpiredUploads, insertUpload, type UploadRow } from "./repository";
import { admitSegment } from "./video/segments";

const SWEEP_BATCH = 200;

/** An upload as it arrived. A video segment stays so until its post's job, and is never served. */
export const RECEIVED_FILE = "received";

/** Stores a workshop's folder as an unclaimed upload. Gives its storage key. */
export async function keepUpload(
  { db, storage }: Context,
  folder: string,
  upload: Omit<UploadRow, "key" | "expiresAt">,
): Promise<string> {
  // The row comes first: the sweep finds files by their rows.
  const key = newStorageKey();
  await insertUpload(db, { key, ...upload });
  await storage.keep(folder, key);
  return key;
}

/** Streams a file to disk, checks it and makes a photo's served copies. Gives its storage key. */
export function receiveUpload(context: Context, ownerId: string, file: Readable): Promise<string> {
  return context.storage.inWorkshop(async (folder) => {
    const received = join(folder, RECEIVED_FILE);
    await pipeline(file, createWriteStream(received));
    const start = await buffer(createReadStream(received, { end: SIGNATURE_BYTES }));
    if (start.length === 0) throw new Refusal("damaged_file", "This file is empty.");

    if (videoFormatOf(start)) {
      const size = await admitSegment(context, received);
      return keepUpload(context, folder, { ownerId, type: "video", thumbhash: null, ...size });
    }
    if (pictureFormatOf(start) === "heic") {
      throw new Refusal(
        "unsupported_file",
        "This is a HEIC picture. Convert it to JPEG first, as the app does.",
      );
    }
    const picture = await context.renderPhoto(received, folder);
    await rm(received);
    return keepUpload(context, folder, { ownerId, type: "photo", ...picture });
  });
}

/** Removes the files of released uploads, and of those that nothing claimed for a week. */
export async function sweepUploads({ db, storage }: Context): Promise<void> {
  let swept: number;
  do {
    swept = await inTransaction(db, async (tx) => {
      const keys = await deleteExpiredUploads(tx, SWEEP_BATCH);
      await Promise.all(keys.map((key) => storage.remove(key)));
      return keys.length;
    });
  } while (swept === SWEEP_BATCH);
}
