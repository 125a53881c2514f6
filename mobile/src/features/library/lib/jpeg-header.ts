import type { OpenFile } from "@/lib/device/types";

const MARKER_LEAD = 0xff;
const START_OF_SCAN = 0xda;
const STARTS_OF_FRAME = [0xc0, 0xc1, 0xc2];
/** As far as a frame's count of channels. */
const SEGMENT_HEAD_BYTES = 10;

export interface JpegHeader {
  /** Where the pixels begin. Every tag comes before them, but a profile or a depth map can too. */
  tagBytes: number;
  isCmyk: boolean;
  /** Unknown where the chain breaks before the frame. */
  pixels?: number;
}

function frameIn(bytes: number[]): Omit<JpegHeader, "tagBytes"> {
  const view = new DataView(Uint8Array.from(bytes).buffer);
  return { pixels: view.getUint16(1) * view.getUint16(3), isCmyk: view.getUint8(5) === 4 };
}

/** Steps from segment to segment. Where stray bytes break the chain, the whole file counts. */
export async function readJpegHeader({ size, read }: OpenFile): Promise<JpegHeader> {
  let frame: Omit<JpegHeader, "tagBytes"> = { isCmyk: false };
  for (let offset = 2; offset + SEGMENT_HEAD_BYTES <= size;) {
    const end = offset + SEGMENT_HEAD_BYTES;
    const [lead, marker = 0, high = 0, low = 0, ...rest] = await read(offset, end);
    if (lead !== MARKER_LEAD || marker === MARKER_LEAD) break;
    if (marker === START_OF_SCAN) return { tagBytes: end, ...frame };
    if (STARTS_OF_FRAME.includes(marker)) frame = frameIn(rest);
    offset += 2 + high * 256 + low;
  }
  return { tagBytes: size, ...frame };
}
