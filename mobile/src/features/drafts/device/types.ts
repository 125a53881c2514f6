import type { Filter } from "../lib/filters";

export interface FilteredPictureProps {
  uri: string;
  filter: Filter;
  fit: "contain" | "cover";
  /** The pixels that its short side needs. */
  side: number;
  /** Without one, the picture is decoration. */
  label?: string;
}
