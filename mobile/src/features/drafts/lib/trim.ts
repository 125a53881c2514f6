import { LIMITS } from "@wayflag/contract/limits";
import type { Timed, Trim } from "@wayflag/contract/video";

export type Handle = keyof Trim;

const SNAP_MS = 1000;

/**
 * Where a handle may rest, in order: on each segment's own edge, and on the whole seconds that
 * leave enough of it.
 */
function stopsOf(segments: Timed[], handle: Handle): number[] {
  let endMs = 0;
  return segments.flatMap(({ lengthMs }) => {
    const startMs = endMs;
    endMs += lengthMs;
    const seconds: number[] = [];
    for (let ms = (Math.floor(startMs / SNAP_MS) + 1) * SNAP_MS; ms < endMs; ms += SNAP_MS) {
      const keptMs = handle === "startMs" ? endMs - ms : ms - startMs;
      if (keptMs >= LIMITS.segmentMinMs) seconds.push(ms);
    }
    return handle === "startMs" ? [startMs, ...seconds] : [...seconds, endMs];
  });
}

/** As much from `startMs` on as may be published. */
export function longestTrim(segments: Timed[], startMs = 0): Trim {
  const reachable = stopsOf(segments, "endMs").filter((ms) => ms <= startMs + LIMITS.videoMs);
  return { startMs, endMs: reachable.at(-1) ?? startMs };
}

function openStops(segments: Timed[], trim: Trim, handle: Handle): number[] {
  return stopsOf(segments, handle).filter(
    (ms) => (handle === "startMs" ? trim.endMs - ms : ms - trim.startMs) >= LIMITS.segmentMinMs,
  );
}

/** Moves a handle to its nearest stop. The other one follows if the cut would grow too long. */
export function dragHandle(segments: Timed[], trim: Trim, handle: Handle, toMs: number): Trim {
  const stop = openStops(segments, trim, handle).reduce(
    (best, ms) => (Math.abs(ms - toMs) < Math.abs(best - toMs) ? ms : best),
    trim[handle],
  );
  if (handle === "startMs")
    return { startMs: stop, endMs: Math.min(trim.endMs, longestTrim(segments, stop).endMs) };
  const earliest = stopsOf(segments, "startMs").find((ms) => ms >= stop - LIMITS.videoMs) ?? 0;
  return { startMs: Math.max(trim.startMs, earliest), endMs: stop };
}

export function stepHandle(segments: Timed[], trim: Trim, handle: Handle, steps: number): Trim {
  const stops = openStops(segments, trim, handle);
  const next = stops[stops.indexOf(trim[handle]) + steps] ?? trim[handle];
  return dragHandle(segments, trim, handle, next);
}
