import type { Position } from "@wayflag/contract/geo";

/** What the renderer needs to know of a flag. */
export interface MapFlag extends Position {
  name: string;
  countryCode: string | null;
  posts: number;
  privatePosts: number;
}

export interface MapControls {
  zoomBy(change: number): void;
  /** Moves the view by that many points. */
  panBy(east: number, south: number): void;
  showAllFlags(): void;
}
