import { LIMITS } from "./limits";

/** The part of a video that is kept, in time along all its segments. */
export interface Trim {
  startMs: number;
  endMs: number;
}

export interface Timed {
  lengthMs: number;
}

/** What a trim keeps of one segment. */
export interface Piece<Segment extends Timed> extends Timed {
  segment: Segment;
  /** Where the segment begins among all of them. */
  offsetMs: number;
  /** Where the piece begins in its segment. */
  fromMs: number;
}

export interface FrameSpan extends Timed {
  firstMs: number;
}

/**
 * A clip's extent from its frames' times in seconds. Recorders state lengths loosely or not at
 * all, so app and server both measure this way, and agree on where each segment ends.
 */
export function spanOfFrames(times: number[]): FrameSpan {
  if (times.length < 2) return { firstMs: 0, lengthMs: 0 };
  const firstMs = times.reduce((a, b) => Math.min(a, b)) * 1000;
  const lastMs = times.reduce((a, b) => Math.max(a, b)) * 1000;
  return {
    firstMs,
    lengthMs: Math.round(((lastMs - firstMs) * times.length) / (times.length - 1)),
  };
}

export function totalMs(parts: Timed[]): number {
  return parts.reduce((sum, { lengthMs }) => sum + lengthMs, 0);
}

export function keptPieces<Segment extends Timed>(
  segments: Segment[],
  { startMs, endMs }: Trim,
): Piece<Segment>[] {
  let nextOffsetMs = 0;
  return segments.flatMap((segment) => {
    const offsetMs = nextOffsetMs;
    nextOffsetMs += segment.lengthMs;
    const fromMs = Math.max(0, startMs - offsetMs);
    const lengthMs = Math.min(segment.lengthMs, endMs - offsetMs) - fromMs;
    return lengthMs > 0 ? { segment, offsetMs, fromMs, lengthMs } : [];
  });
}

/** Why these pieces can't be published, if they can't. A piece may fall short by `slackMs`. */
export function cutFault(pieces: Timed[], slackMs = 0): string | undefined {
  if (totalMs(pieces) > LIMITS.videoMs)
    return `A video can be at most ${LIMITS.videoMs / 1000} s long. Trim it.`;
  if (pieces.length === 0 || pieces.some((piece) => piece.lengthMs < LIMITS.segmentMinMs - slackMs))
    return `The video is too short. Each segment needs at least ${LIMITS.segmentMinMs / 1000} s.`;
  return undefined;
}
