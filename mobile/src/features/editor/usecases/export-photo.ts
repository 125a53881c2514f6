import { LIMITS } from "@wayflag/contract/limits";
import { canvas } from "@/canvas";
import { filterOf } from "@/features/drafts/lib/filters";
import type { ExportPhoto } from "@/features/drafts/usecases/upload-items";
import { releaseTemporary, writeTemporary } from "@/lib/device/files";
import { scalePicture } from "@/lib/device/pictures";

/** For a copy that is compressed again once it has its filter. */
const WORKING_QUALITY = 0.98;

async function filtered(source: string, matrix: number[], name: string): Promise<string> {
  const { bakeFilter } = await canvas.load();
  const { uri } = await scalePicture(source, LIMITS.photoSide, WORKING_QUALITY);
  try {
    return writeTemporary(name, await bakeFilter(uri, matrix));
  } finally {
    releaseTemporary(uri);
  }
}

export const exportPhoto: ExportPhoto = async (files, { fileKey, filterId }, targetKey) => {
  const source = await files.uriOf(fileKey);
  const uri = filterId
    ? await filtered(source, filterOf(filterId).matrix, targetKey)
    : (await scalePicture(source, LIMITS.photoSide)).uri;
  await files.save(targetKey, uri).finally(() => releaseTemporary(uri));
};
