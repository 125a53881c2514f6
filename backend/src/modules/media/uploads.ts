import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Refusal } from "@wayflag/contract/errors";
import type { Context } from "@/core/context";
import { newStorageKey } from "@/core/storage";
import { deleteExpiredUploads, insertUpload } from "./repository";

const SWEEP_BATCH = 200;

/** Streams a file to disk, checks it and makes its served copies. Gives its storage key. */
export function receiveUpload(
  { db, storage }: Context,
  ownerId: string,
  file: Readable,
): Promise<string> {
  return storage.inWorkshop(async (folder) => {
    const received = join(folder, "received");
    const sink = createWriteStream(received);
    await pipeline(file, sink);
    if (sink.bytesWritten === 0) throw new Refusal("damaged_file", "This file is empty.");

    // libvips is a large part of an idle server's memory, so it loads with the first upload.
    const { renderPhoto } = await import("./photos");
    const picture = await renderPhoto(received, folder);
    await rm(received);

    // The row comes first: the sweep finds files by their rows.
    const key = newStorageKey();
    await insertUpload(db, { key, ownerId, type: "photo", ...picture });
    await storage.keep(folder, key);
    return key;
  });
}

/** Removes the files of released uploads, and of those that nothing claimed for a week. */
export async function sweepUploads({ db, storage }: Context): Promise<void> {
  let swept: number;
  do {
    swept = await db.transaction(async (tx) => {
      const keys = await deleteExpiredUploads(tx, SWEEP_BATCH);
      await Promise.all(keys.map((key) => storage.remove(key)));
      return keys.length;
    });
  } while (swept === SWEEP_BATCH);
}
