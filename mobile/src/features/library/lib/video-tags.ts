import { offsetMinutesOf } from "@wayflag/contract/capture-time";
import { knownPosition, type Position } from "@wayflag/contract/geo";
import type { Footage } from "@/features/drafts/lib/video-file";
import type { RecordedCapture } from "./capture-times";
import { wallClockOf } from "./photo-tags";

const APPLE = "com.apple.quicktime";

/** ISO 6709 in decimal degrees, as phones write it: "+53.4050-002.9915+028.516/". */
function isoPosition(tag: unknown): Position | null {
  const [, lat, lng] = /^([+-][\d.]+)([+-][\d.]+)/.exec(String(tag)) ?? [];
  return knownPosition({ lat: Number(lat), lng: Number(lng) });
}

/** 3GPP's box: six bytes, a name that ends in NUL, a role, then degrees in 16.16 fixed point. */
function boxedPosition(box: unknown): Position | null {
  if (!(box instanceof Uint8Array)) return null;
  const start = box.indexOf(0, 6) + 2;
  if (start < 8 || start + 8 > box.length) return null;
  const numbers = new DataView(box.buffer, box.byteOffset + start);
  return knownPosition({ lng: numbers.getInt32(0) / 2 ** 16, lat: numbers.getInt32(4) / 2 ** 16 });
}

/** Apple's own tag has the local time of the shot. The header has only when the file was written. */
export function readVideoCapture(
  { tags, createdAtMs = 0 }: Footage,
  fileTimeMs: number,
): RecordedCapture {
  const position =
    isoPosition(tags[`${APPLE}.location.ISO6709`] ?? tags["©xyz"]) ?? boxedPosition(tags.loci);
  const local = String(tags[`${APPLE}.creationdate`]);
  const wallClock = wallClockOf(local);
  if (wallClock !== null)
    return {
      timeMs: wallClock,
      timeIs: "wall clock",
      offsetMinutes: offsetMinutesOf(local),
      position,
    };
  const timeMs = createdAtMs > 0 ? createdAtMs : fileTimeMs;
  return { timeMs, timeIs: "instant", offsetMinutes: null, position };
}
