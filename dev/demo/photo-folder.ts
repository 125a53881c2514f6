import { readdir, readFile, stat } from "node:fs/promises";
import { join, parse } from "node:path";
import sharp from "sharp";
import { SetupError } from "@wayflag/backend/core/settings";
import { settleCaptureTimes } from "../../mobile/src/features/library/lib/capture-times";
import { readPhotoCapture } from "../../mobile/src/features/library/lib/photo-tags";
import type { DemoPost } from "./posts";

async function canBeDecoded(bytes: Buffer): Promise<boolean> {
  try {
    await sharp(bytes, { failOn: "error" }).resize(8).toBuffer();
    return true;
  } catch {
    return false;
  }
}

/** One post for each photo in a folder, read as the app reads them. */
export async function postsFromFolder(folder: string): Promise<DemoPost[]> {
  const names = await readdir(folder, { recursive: true }).catch(() => []);
  const captures = [];
  for (const name of names
    .filter((file) => /\.(jpe?g|png|webp|avif|hei[cf])$/i.test(file))
    .sort()) {
    const path = join(folder, name);
    const bytes = await readFile(path);
    if (await canBeDecoded(bytes))
      captures.push({ path, ...readPhotoCapture(bytes, Math.round((await stat(path)).mtimeMs)) });
    else console.log(`Skipping ${name}: it is damaged, or HEIC, which only the app converts.`);
  }
  if (captures.length === 0) throw new SetupError(`--photos found no photos in ${folder}.`);

  return settleCaptureTimes(captures)
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .map(({ path, takenAt, position }, index) => ({
      // The first member gets most of them, so that their map and trips have something to show.
      author: index % 3 === 2 ? 1 + (Math.floor(index / 3) % 3) : 0,
      caption: parse(path)
        .name.replace(/[-_]+/g, " ")
        .replace(/^./, (first) => first.toUpperCase()),
      visibility: "public",
      position,
      photos: [{ takenAt, bytes: () => readFile(path) }],
    }));
}
