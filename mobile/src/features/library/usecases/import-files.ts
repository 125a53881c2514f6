import type { Position } from "@wayflag/contract/geo";
import { FILE_BYTES_LIMIT, LIMITS } from "@wayflag/contract/limits";
import type { DevicePhoto, DraftItem } from "@/features/drafts/lib/draft";
import { PREVIEW_SIDE, storePhoto } from "@/features/drafts/usecases/store-photo";
import { NoAnswer } from "@/lib/api/failures";
import { readBytes } from "@/lib/device/files";
import { scalePicture } from "@/lib/device/pictures";
import { onDemand } from "@/lib/on-demand";
import { pictureFormatOf } from "@wayflag/contract/file-format";
import type { MemberSpace } from "@/lib/space/member-space";
import type { PickedFile, Problem } from "../lib/types";

export const captureReader = onDemand(() => import("../lib/capture-reader"));

export interface DatedFile {
  file: PickedFile;
  takenAt: string;
  position: Position | null;
}

export interface Sorted<Good> {
  good: Good[];
  problems: Problem[];
}

/** Its message follows the file's name, as in "a.jpg is empty." */
class Unusable extends Error {}

/** One file at a time, since a decoded photo is large. A bad one costs only itself. */
async function sortOut<Given extends { file: PickedFile }, Good>(
  all: Given[],
  work: (given: Given, goodSoFar: number) => Promise<Good>,
): Promise<Sorted<Good>> {
  const sorted: Sorted<Good> = { good: [], problems: [] };
  for (const given of all) {
    try {
      sorted.good.push(await work(given, sorted.good.length));
    } catch (error) {
      sorted.problems.push({
        name: given.file.name,
        reason: error instanceof Unusable ? error.message : "can't be read.",
      });
    }
  }
  return sorted;
}

/** Reads when and where each file was taken. `neighbours` are capture times that are already known. */
export async function dateFiles(
  files: PickedFile[],
  neighbours: string[] = [],
): Promise<Sorted<DatedFile>> {
  const { readPhotoCapture, settleCaptureTimes } = await captureReader.load();
  const { good, problems } = await sortOut(
    files.map((file) => ({ file })),
    async ({ file }) => {
      if (file.sizeBytes === 0) throw new Unusable("is empty.");
      if (file.sizeBytes > FILE_BYTES_LIMIT)
        throw new Unusable(`is larger than ${LIMITS.fileMegabytes} MB.`);
      const capture = readPhotoCapture(await readBytes(file.uri), file.fileTimeMs);
      return { ...capture, position: file.libraryPosition ?? capture.position, file };
    },
  );
  return { good: settleCaptureTimes(good, neighbours), problems };
}

async function importPhoto(
  space: MemberSpace,
  { file, takenAt, position }: DatedFile,
): Promise<DevicePhoto> {
  const extension = pictureFormatOf(await readBytes(file.uri));
  if (!extension)
    throw new Unusable("isn't a picture. Wayflag takes JPEG, HEIC, PNG, WebP, AVIF and GIF.");
  const preview = await scalePicture(file.uri, PREVIEW_SIDE).catch((error: unknown) => {
    throw new Unusable(
      error instanceof NoAnswer ? "needs a connection to be opened." : "is damaged or cut short.",
    );
  });
  return storePhoto(space, { uri: file.uri, extension, preview, takenAt, position }).catch(() => {
    throw new Unusable("can't be saved. This device may be out of space.");
  });
}

/** Copies files into the member's store. The first `room` good ones are taken. */
export function importDated(
  space: MemberSpace,
  files: DatedFile[],
  room = Infinity,
): Promise<Sorted<DevicePhoto>> {
  return sortOut(files, (dated, taken) => {
    if (taken >= room)
      throw new Unusable(`didn't fit. A post takes at most ${LIMITS.postItems} items.`);
    return importPhoto(space, dated);
  });
}

/** Turns picked files into items for a post that already has `existing`. */
export async function importForPost(
  space: MemberSpace,
  files: PickedFile[],
  existing: DraftItem[],
): Promise<Sorted<DraftItem>> {
  const neighbours = existing.flatMap(
    (item) => (item.type === "posted" ? item.media.takenAt : item.takenAt) ?? [],
  );
  const dated = await dateFiles(files, neighbours);
  const { good, problems } = await importDated(
    space,
    dated.good,
    LIMITS.postItems - existing.length,
  );
  return { good, problems: [...dated.problems, ...problems] };
}
