import { knownPosition, type Position } from "@wayflag/contract/geo";
import type { PostedPhoto } from "@wayflag/contract/travelogues";
import type { LibraryAsset, PickedFile } from "@/features/library/lib/types";

export interface Shot {
  takenAt: string;
  position: Position | null;
}

/** A photo that could go into a travelogue. */
export type Candidate = Shot & { id: string } & (
    | { from: "post"; posted: PostedPhoto }
    | { from: "library"; asset: LibraryAsset }
    | { from: "file"; file: PickedFile }
  );

export function postedCandidate(posted: PostedPhoto): Candidate {
  const { id, takenAt } = posted.media;
  return { id, takenAt, position: knownPosition(posted.media), from: "post", posted };
}

export function inCaptureOrder<Photo extends Shot>(
  photos: Photo[],
): { photo: Photo; timeMs: number }[] {
  return photos
    .map((photo) => ({ photo, timeMs: Date.parse(photo.takenAt) }))
    .sort((a, b) => a.timeMs - b.timeMs);
}

/** The local clock, not the instant: a photo with no zone of its own can be given another each time. */
function fingerprint({ takenAt, position }: Shot): string {
  return `${takenAt.slice(0, 19)} ${position?.lat.toFixed(3)} ${position?.lng.toFixed(3)}`;
}

/** Leaves out those that are among `known`, one for one, so that the rest of a burst stays. */
export function without<Photo extends Shot>(photos: Photo[], known: Shot[]): Photo[] {
  const unmatched = new Map<string, number>();
  for (const print of known.map(fingerprint)) unmatched.set(print, (unmatched.get(print) ?? 0) + 1);
  return photos.filter((photo) => {
    const print = fingerprint(photo);
    const count = unmatched.get(print);
    if (count) unmatched.set(print, count - 1);
    return !count;
  });
}
