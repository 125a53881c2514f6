import { DOMParser } from "@xmldom/xmldom";
import ExifReader, { type ExpandedTags } from "exifreader";
import { offsetMinutesOf } from "@wayflag/contract/capture-time";
import { knownPosition, type Position } from "@wayflag/contract/geo";
import type { RecordedCapture } from "./capture-times";

const LARGEST_OFFSET_MINUTES = 14 * 60;

function tagsOf(bytes: ArrayBuffer | Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      domParser: new DOMParser({ onError: () => undefined }),
    });
  } catch {
    // Whether it is a picture at all is for the decoder to say.
    return {};
  }
}

/** Null for the blanks and zeros that a camera with no clock writes. */
export function wallClockOf(text = ""): number | null {
  const [, year, month, day, hourAndMinute = "12:00", second = ":00"] =
    /^(1[89]\d\d|2\d{3})[:/-](\d\d)[:/-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?)?/.exec(text) ?? [];
  const time = Date.parse(`${year}-${month}-${day}T${hourAndMinute}${second}Z`);
  return year && Number.isFinite(time) ? time : null;
}

/** ModifyDate and OffsetTime tell of the last edit, so neither is used. */
function timeOf({
  exif,
  xmp,
}: ExpandedTags): Pick<RecordedCapture, "timeMs" | "offsetMinutes"> | null {
  const sources = [
    [exif?.DateTimeOriginal, exif?.OffsetTimeOriginal],
    [xmp?.DateTimeOriginal, xmp?.DateTimeOriginal],
    [exif?.DateTimeDigitized, exif?.OffsetTimeDigitized],
    [xmp?.CreateDate, xmp?.CreateDate],
  ];
  for (const [time, offset] of sources) {
    const timeMs = wallClockOf(time?.description);
    if (timeMs === null) continue;
    const minutes = offsetMinutesOf(offset?.description ?? "");
    return {
      timeMs,
      offsetMinutes: Math.abs(minutes ?? 0) <= LARGEST_OFFSET_MINUTES ? minutes : null,
    };
  }
  return null;
}

/** XMP writes "48,53.3236N" or "48,53,19N", and some editors a signed decimal. */
function xmpDegrees(value: unknown): number {
  if (typeof value !== "string") return NaN;
  const [degrees = NaN, minutes = 0, seconds = 0] = value.split(",").map(parseFloat);
  return (/[SW]$/i.test(value) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function positionOf({ gps, xmp }: ExpandedTags): Position | null {
  return (
    knownPosition({ lat: gps?.Latitude, lng: gps?.Longitude }) ??
    knownPosition({
      lat: xmpDegrees(xmp?.GPSLatitude?.value),
      lng: xmpDegrees(xmp?.GPSLongitude?.value),
    })
  );
}

/** Reads a photo's time and position from its EXIF or XMP. */
export function readPhotoCapture(
  bytes: ArrayBuffer | Uint8Array,
  fileTimeMs: number,
): RecordedCapture {
  const tags = tagsOf(bytes);
  const [time, position] = [timeOf(tags), positionOf(tags)];
  return time
    ? { ...time, timeIs: "wall clock", position }
    : { timeMs: fileTimeMs, timeIs: "instant", offsetMinutes: null, position };
}
