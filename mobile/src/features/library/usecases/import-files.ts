import { pictureFormatOf, SIGNATURE_BYTES } from "@wayflag/contract/file-format";
import type { Position } from "@wayflag/contract/geo";
import { FILE_BYTES_LIMIT, LIMITS } from "@wayflag/contract/limits";
import { canvas } from "@/canvas";
import type { DevicePhoto, DeviceVideo, DraftItem } from "@/features/drafts/lib/draft";
import { PREVIEW_SIDE, storePhoto } from "@/features/drafts/usecases/store-photo";
import { openClip, storeVideo, type Clip } from "@/features/drafts/usecases/store-video";
import { NoAnswer } from "@/lib/api/failures";
import { openFile, releaseTemporary, writeTemporary } from "@/lib/device/files";
import { scalePicture } from "@/lib/device/pictures";
import { newId } from "@/lib/ids";
import { onDemand } from "@/lib/on-demand";
import type { MemberSpace } from "@/lib/space/member-space";
import { readJpegHeader, type JpegHeader } from "../lib/jpeg-header";
import { sortOut, Unusable, type Sorted } from "../lib/sort-out";
import type { PickedFile } from "../lib/types";

export const captureReader = onDemand(() => import("../lib/capture-reader"));

export interface DatedFile {
  file: PickedFile;
  takenAt: string;
  position: Position | null;
  /** Set for a video. */
  clip?: Clip | null;
  /** Known for a JPEG. */
  pixels?: number;
}

function unreadable(error: unknown): never {
  throw new Unusable(
    error instanceof NoAnswer ? "needs a connection to be opened." : "is damaged or cut short.",
  );
}

function unsaved(): never {
  throw new Unusable("can't be saved. This device may be out of space.");
}

async function openPhoto(
  uri: string,
): Promise<JpegHeader & { extension: string; readTags: () => Promise<Uint8Array> }> {
  const { size, read } = await openFile(uri);
  const extension = pictureFormatOf(await read(0, Math.min(size, SIGNATURE_BYTES)));
  if (!extension)
    throw new Unusable(
      "isn't a picture. Wayflag takes JPEG, HEIC, PNG, WebP, AVIF and GIF, and in posts also MP4, MOV and WebM.",
    );
  // Other formats can keep their tags anywhere.
  const header =
    extension === "jpg" ? await readJpegHeader({ size, read }) : { tagBytes: size, isCmyk: false };
  return { ...header, extension, readTags: () => read(0, header.tagBytes) };
}

/** Reads when and where each file was taken. `neighbours` are capture times that are already known. */
export async function dateFiles(
  files: PickedFile[],
  neighbours: string[] = [],
): Promise<Sorted<DatedFile>> {
  const { readPhotoCapture, readVideoCapture, settleCaptureTimes } = await captureReader.load();
  async function readPhoto({
    uri,
    fileTimeMs,
  }: PickedFile): Promise<ReturnType<typeof readPhotoCapture> & Pick<DatedFile, "pixels">> {
    const { readTags, pixels } = await openPhoto(uri);
    return { ...readPhotoCapture(await readTags(), fileTimeMs), pixels };
  }
  const { good, problems } = await sortOut(
    files.map((file) => ({ file })),
    async ({ file }) => {
      if (file.sizeBytes === 0) throw new Unusable("is empty.");
      if (file.sizeBytes > FILE_BYTES_LIMIT)
        throw new Unusable(`is larger than ${LIMITS.fileMegabytes} MB.`);
      const clip = await openClip(file.uri).catch(unreadable);
      const capture = clip ? readVideoCapture(clip, file.fileTimeMs) : await readPhoto(file);
      return { ...capture, position: file.libraryPosition ?? capture.position, file, clip };
    },
  );
  return { good: settleCaptureTimes(good, neighbours), problems };
}

/** Chromium washes out a picture that was made for print, so Skia makes a temporary sRGB copy. */
async function fromCmyk(uri: string): Promise<string> {
  // Skia takes half a file without complaint, so the device's own decoder judges it first.
  releaseTemporary((await scalePicture(uri, 1)).uri);
  const { toScreenColours } = await canvas.load();
  return writeTemporary(`${newId()}.jpg`, await toScreenColours(uri));
}

async function importPhoto(
  space: MemberSpace,
  { file, takenAt, position }: DatedFile,
): Promise<DevicePhoto> {
  const { extension, isCmyk } = await openPhoto(file.uri);
  const uri = isCmyk ? await fromCmyk(file.uri).catch(unreadable) : file.uri;
  try {
    const preview = await scalePicture(uri, PREVIEW_SIDE).catch(unreadable);
    return await storePhoto(space, { uri, extension, preview, takenAt, position }).catch(unsaved);
  } finally {
    if (isCmyk) releaseTemporary(uri);
  }
}

async function importVideo(
  space: MemberSpace,
  clip: Clip,
  { takenAt, position }: DatedFile,
): Promise<DeviceVideo> {
  if (clip.lengthMs < LIMITS.segmentMinMs)
    throw new Unusable(`is too short. A video needs at least ${LIMITS.segmentMinMs / 1000} s.`);
  if (Math.max(clip.width, clip.height) > LIMITS.videoSide)
    throw new Unusable(`is larger than ${LIMITS.videoSide} px a side.`);
  return storeVideo(space, clip, { takenAt, position, recorded: false }).catch(unsaved);
}

/** Copies photos into the member's store. A video among the files is left out. */
export function importDated(space: MemberSpace, files: DatedFile[]): Promise<Sorted<DevicePhoto>> {
  return sortOut(files, (dated) => importPhoto(space, dated));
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
  const { good, problems } = await sortOut(
    dated.good,
    (given): Promise<DraftItem> =>
      given.clip ? importVideo(space, given.clip, given) : importPhoto(space, given),
    LIMITS.postItems - existing.length,
  );
  return { good, problems: [...dated.problems, ...problems] };
}
