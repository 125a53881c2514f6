import zoneAt from "@photostructure/tz-lookup";
import { formatCaptureTime, offsetMinutesOf } from "@wayflag/contract/capture-time";
import type { Position } from "@wayflag/contract/geo";

const MINUTE_MS = 60_000;

/** A photo further away in time than this says nothing about the zone. */
const NEIGHBOUR_REACH_MS = 3 * 24 * 60 * MINUTE_MS;

/** When and where a file says that it was taken. */
export interface RecordedCapture {
  /** An instant, or a reading of the camera's clock counted as if that were UTC. */
  timeMs: number;
  timeIs: "instant" | "wall clock";
  offsetMinutes: number | null;
  position: Position | null;
}

interface Zoned {
  instantMs: number;
  offsetMinutes: number;
}

/** A phone knows only the zones of its own system, which can be years older than our table. */
const FORMER_ZONES: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Asia/Kolkata": "Asia/Calcutta",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

const zoneClocks = new Map<string | undefined, Intl.DateTimeFormat>();

/** With no zone, the device's. Hermes can't format an offset, so it is worked out from the clock. */
function offsetIn(timeZone: string | undefined, instantMs: number): number {
  const numeric = "numeric";
  const clock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
  zoneClocks.set(timeZone, clock);
  const [month = 1, day, year = 0, hour = 0, minute] =
    clock.format(instantMs).match(/\d+/g)?.map(Number) ?? [];
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS -
    Math.floor(instantMs / MINUTE_MS)
  );
}

function withOffset({ timeMs, timeIs }: RecordedCapture, offsetMinutes: number): Zoned {
  return {
    instantMs: timeIs === "instant" ? timeMs : timeMs - offsetMinutes * MINUTE_MS,
    offsetMinutes,
  };
}

function inZone(capture: RecordedCapture, zone: string | undefined): Zoned {
  // The second look corrects the first around a change to or from summer time.
  const guess = withOffset(capture, offsetIn(zone, capture.timeMs));
  return guess.instantMs === capture.timeMs
    ? guess
    : withOffset(capture, offsetIn(zone, guess.instantMs));
}

function inKnownZone(capture: RecordedCapture, zone: string): Zoned | null {
  try {
    return inZone(capture, zone);
  } catch {
    const former = FORMER_ZONES[zone];
    return former ? inKnownZone(capture, former) : null;
  }
}

function byItself(capture: RecordedCapture): Zoned | null {
  const { offsetMinutes, position } = capture;
  if (offsetMinutes !== null) return withOffset(capture, offsetMinutes);
  return position && inKnownZone(capture, zoneAt(position.lat, position.lng));
}

function byNeighbour(capture: RecordedCapture, timeline: Zoned[]): Zoned | undefined {
  const leadOver = (other: Zoned): number =>
    withOffset(capture, other.offsetMinutes).instantMs - other.instantMs;
  let [low, high] = [0, timeline.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = timeline[middle];
    if (other && leadOver(other) > 0) low = middle + 1;
    else high = middle;
  }
  const [nearest] = timeline
    .slice(Math.max(0, low - 1), low + 1)
    .filter((other) => Math.abs(leadOver(other)) <= NEIGHBOUR_REACH_MS)
    .sort((a, b) => Math.abs(leadOver(a)) - Math.abs(leadOver(b)));
  return nearest && withOffset(capture, nearest.offsetMinutes);
}

/**
 * Gives each capture its time with an offset: the file's own, else that of the zone at its
 * position, else that of its nearest neighbour in time (`settled` ones too), else the device's.
 */
export function settleCaptureTimes<Capture extends RecordedCapture>(
  captures: Capture[],
  settled: string[] = [],
): (Capture & { takenAt: string })[] {
  const own = captures.map(byItself);
  const timeline = settled
    .map((takenAt) => ({
      instantMs: Date.parse(takenAt),
      offsetMinutes: offsetMinutesOf(takenAt) ?? 0,
    }))
    .concat(own.filter((zoned) => zoned !== null))
    .sort((a, b) => a.instantMs - b.instantMs);

  return captures.map((capture, index) => {
    const { instantMs, offsetMinutes } =
      own[index] ?? byNeighbour(capture, timeline) ?? inZone(capture, undefined);
    return { ...capture, takenAt: formatCaptureTime(instantMs, offsetMinutes) };
  });
}
