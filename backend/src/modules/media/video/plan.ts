import { Refusal } from "@wayflag/contract/errors";
import { LIMITS } from "@wayflag/contract/limits";
import type { Size } from "@wayflag/contract/media";
import { cutFault, keptPieces, totalMs, type Piece, type Trim } from "@wayflag/contract/video";
import type { Clip } from "./probe";

const [LONG_SIDE, SHORT_SIDE] = [1920, 1080];
const [SLOWEST_RATE, FASTEST_RATE] = [10, 60];

/** How far another program's measure of a segment may be from ours: a frame or so. */
const SLACK_MS = 50;

/** A recorder stops a little late. That much is cut off, not refused. */
const OVERSHOOT_MS = 400;

/** One segment's share of the result. */
export interface Part {
  clip: Clip;
  /** Where its first kept frame is, by the file's own clock. */
  seekSeconds: number;
  /** How much lies inside the trim from there on. */
  keptSeconds: number;
  /** How many frames it fills, which rounding can make one more than it has. */
  frames: number;
}

export interface Plan extends Size {
  rate: number;
  hasSound: boolean;
  durationMs: number;
  parts: Part[];
}

/** H.264 needs even sides. */
export function scaledEvenly({ width, height }: Size, scale: number): Size {
  const even = (side: number): number => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** At most 1080p, either way up, and never enlarged. */
export function servedSize(size: Size): Size {
  const sides = [size.width, size.height];
  return scaledEvenly(
    size,
    Math.min(1, LONG_SIDE / Math.max(...sides), SHORT_SIDE / Math.min(...sides)),
  );
}

function admittedPieces(clips: Clip[], { startMs, endMs }: Trim): Piece<Clip>[] {
  const limitMs = startMs + LIMITS.videoMs;
  const askedMs = Math.min(endMs, totalMs(clips));
  const pieces = keptPieces(clips, {
    startMs,
    endMs: askedMs <= limitMs + OVERSHOOT_MS ? Math.min(askedMs, limitMs) : askedMs,
  }).filter(({ lengthMs }) => lengthMs > SLACK_MS);
  const fault = cutFault(pieces, SLACK_MS);
  if (fault) throw new Refusal("invalid_input", fault);
  return pieces;
}

/** Enforces the length rules. The longest piece gives the result its shape and frame rate. */
export function planVideo(clips: Clip[], trim: Trim): Plan {
  const pieces = admittedPieces(clips, trim);
  const lead = pieces.reduce((a, b) => (b.lengthMs > a.lengthMs ? b : a)).segment;
  const ownRate = Math.round((lead.frames * 1000) / lead.lengthMs);
  const rate = Math.min(FASTEST_RATE, Math.max(SLOWEST_RATE, ownRate));
  // Rounding the running total keeps sixty small errors from adding up.
  const framesBefore = (index: number): number =>
    Math.round((totalMs(pieces.slice(0, index)) * rate) / 1000);

  return {
    ...servedSize(lead),
    rate,
    hasSound: pieces.some(({ segment }) => segment.soundStream !== undefined),
    durationMs: Math.round((framesBefore(pieces.length) * 1000) / rate),
    parts: pieces.map(({ segment: clip, fromMs, lengthMs }, index) => {
      const fromSeconds = Math.ceil((fromMs * rate) / 1000) / rate;
      return {
        clip,
        seekSeconds: clip.firstMs / 1000 + fromSeconds,
        keptSeconds: (fromMs + lengthMs) / 1000 - fromSeconds,
        frames: framesBefore(index + 1) - framesBefore(index),
      };
    }),
  };
}
