import { SIGNATURE_BYTES, videoFormatOf } from "@wayflag/contract/file-format";
import { openFile } from "@/lib/device/files";
import { newId } from "@/lib/ids";
import { onDemand } from "@/lib/on-demand";
import type { MemberSpace } from "@/lib/space/member-space";
import type { Capture, DeviceVideo } from "../lib/draft";
import { longestTrim } from "../lib/trim";
import type { Footage } from "../lib/video-file";

export const videoReader = onDemand(() => import("../lib/video-file"));

export interface Clip extends Footage {
  uri: string;
  extension: string;
}

/** Null for a file that isn't a video. It throws for one that is damaged. */
export async function openClip(uri: string): Promise<Clip | null> {
  const file = await openFile(uri);
  const extension = videoFormatOf(await file.read(0, Math.min(file.size, SIGNATURE_BYTES)));
  if (!extension) return null;
  const { readFootage } = await videoReader.load();
  return { ...(await readFootage(file)), uri, extension };
}

/** Copies a clip into the member's files, as a video of one segment. */
export async function storeVideo(
  { files }: MemberSpace,
  { uri, extension, width, height, lengthMs }: Clip,
  origin: Capture & Pick<DeviceVideo, "recorded">,
): Promise<DeviceVideo> {
  const id = newId();
  const fileKey = `${id}.${extension}`;
  try {
    await files.save(fileKey, uri);
  } catch (error) {
    await files.remove(fileKey);
    throw error;
  }
  const segments = [{ fileKey, lengthMs }];
  return { id, type: "video", width, height, segments, trim: longestTrim(segments), ...origin };
}
