import { LIMITS } from "@wayflag/contract/limits";
import type { ExportPhoto } from "@/features/drafts/usecases/upload-items";
import { releaseTemporary } from "@/lib/device/files";
import { scalePicture } from "@/lib/device/pictures";

export const exportPhoto: ExportPhoto = async (files, photo, targetKey) => {
  const { uri } = await scalePicture(await files.uriOf(photo.fileKey), LIMITS.photoSide);
  await files.save(targetKey, uri);
  releaseTemporary(uri);
};
