import { releaseTemporary } from "@/lib/device/files";
import type { ScaledPicture } from "@/lib/device/types";
import { newId } from "@/lib/ids";
import type { MemberSpace } from "@/lib/space/member-space";
import type { Capture, DevicePhoto } from "../lib/draft";

/** Sharp enough to fill a phone's screen in the editor. */
export const PREVIEW_SIDE = 1280;

interface NewPhoto extends Capture {
  uri: string;
  extension: string;
  preview: ScaledPicture;
}

/** Copies a photo into the member's files, so that a draft outlives the library's copy. */
export async function storePhoto(
  { files }: MemberSpace,
  { uri, extension, preview, ...capture }: NewPhoto,
): Promise<DevicePhoto> {
  const id = newId();
  const [fileKey, previewKey] = [`${id}.${extension}`, `${id}.preview.jpg`];
  try {
    await files.save(previewKey, preview.uri);
    await files.save(fileKey, uri);
  } catch (error) {
    await Promise.all([files.remove(previewKey), files.remove(fileKey)]);
    throw error;
  } finally {
    releaseTemporary(preview.uri);
  }
  return {
    id,
    type: "photo",
    fileKey,
    previewKey,
    filterId: null,
    ...preview.original,
    ...capture,
  };
}
