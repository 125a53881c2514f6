import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { LIMITS } from "@wayflag/contract/limits";
import { fitWithin } from "@wayflag/contract/media";
import type { OnDemand } from "@/lib/on-demand";
import type { ScaledPicture } from "./types";

/** A phone decodes every format by itself. */
export const EXTRA_DECODERS: OnDemand<unknown>[] = [];

/** Android's JPEG encoder turns transparency black, so these stay PNG and the server makes it white. */
const MAY_BE_TRANSPARENT = /\.(png|webp|gif|avif)$/i;

/** Writes an upright temporary copy with no metadata and no side over `longestSide`. */
export async function scalePicture(
  uri: string,
  longestSide: number,
  quality: number = LIMITS.photoQuality,
): Promise<ScaledPicture> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const whole = await context.renderAsync();
    const original = { width: whole.width, height: whole.height };
    const scaled = await context.resize(fitWithin(original, longestSide)).renderAsync();
    const saved = await scaled.saveAsync({
      format: MAY_BE_TRANSPARENT.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    whole.release();
    scaled.release();
    return { uri: saved.uri, original };
  } finally {
    context.release();
  }
}
