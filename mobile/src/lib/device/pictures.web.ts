import { pictureFormatOf, SIGNATURE_BYTES } from "@wayflag/contract/file-format";
import { LIMITS } from "@wayflag/contract/limits";
import { fitWithin } from "@wayflag/contract/media";
import { decodeHeic, heicDecoder } from "./heic.web";
import type { ScaledPicture } from "./types";

export const EXTRA_DECODERS = [heicDecoder];

async function decode(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    // Only Safari decodes HEIC by itself.
    if (pictureFormatOf(await blob.slice(0, SIGNATURE_BYTES).arrayBuffer()) !== "heic") throw error;
    return decodeHeic(blob);
  }
}

export async function scalePicture(
  uri: string,
  longestSide: number,
  quality: number = LIMITS.photoQuality,
): Promise<ScaledPicture> {
  const bitmap = await decode(await (await fetch(uri)).blob());
  const original = { width: bitmap.width, height: bitmap.height };
  const { width, height } = fitWithin(original, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  // The pixels go straight to the encoder, so a trip through the GPU would only cost time.
  const pen = canvas.getContext("2d", { willReadFrequently: true });
  if (!pen) throw new Error("The browser gave no canvas");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return { uri: URL.createObjectURL(jpeg), original };
}
