import type { Position } from "@wayflag/contract/geo";

/** A file that the member chose, not yet read or copied. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** The library's or the file's own date, for a picture that holds no capture time. */
  fileTimeMs: number;
  /** What the library or the system picker knows, which can be more than the file tells us. */
  libraryPosition: Position | null;
}

/** An entry of the phone's library. Its id is also a URI that shows it. */
export interface LibraryAsset {
  id: string;
  name: string;
  takenAtMs: number;
  /** Null for a photo. */
  durationMs: number | null;
}

export type MediaKinds = "photos" | "photos and videos";

export type LibraryAccess = "all" | "limited" | "none";

export interface PhoneLibrary {
  requestAccess(): Promise<LibraryAccess>;
  /** With limited access, lets the member choose more of their library for Wayflag. */
  widenAccess(): Promise<void>;
  /** Newest capture first. Photos only, unless `kinds` says otherwise. */
  list(offset: number, count: number, kinds?: MediaKinds): Promise<LibraryAsset[]>;
  positionOf(asset: LibraryAsset): Promise<Position | null>;
  open(asset: LibraryAsset): Promise<PickedFile>;
  /** Gives a function that stops watching. */
  watch(onChange: () => void): () => void;
}

/** A file that was left out, and why. */
export interface Problem {
  name: string;
  reason: string;
}
