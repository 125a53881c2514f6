import { onDemand } from "@/lib/on-demand";

// LGPL, so it stays a file of its own.
export const heicDecoder = onDemand(() => import("heic-to/csp"));

const GIVE_UP_AFTER_MS = 90_000;

/** A HEIC file is a row of boxes that each state their length. */
function isCutShort(file: DataView): boolean {
  let offset = 0;
  while (offset + 16 <= file.byteLength) {
    const stated = file.getUint32(offset);
    const length = stated === 1 ? Number(file.getBigUint64(offset + 8)) : stated;
    const holdsPixels =
      new TextDecoder().decode(new Uint8Array(file.buffer, offset + 4, 4)) === "mdat";
    if (holdsPixels || length === 0) return offset + length > file.byteLength;
    offset += length;
  }
  return true;
}

/** After one failure the decoder hangs, so it is spared what is plainly broken, and timed. */
export async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  if (isCutShort(new DataView(await blob.arrayBuffer()))) throw new Error("The file is cut short");
  const { heicTo } = await heicDecoder.load();
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error("The HEIC decoder gave no answer")), GIVE_UP_AFTER_MS);
    heicTo({ blob, type: "bitmap" }).then(resolve, reject);
  });
}
