import type { Colors } from "@/constants/theme";
import type { Box } from "./boxes";

interface FlagPart {
  /** A filled SVG path. The foot of the pole is at 0, 0. */
  path: string;
  color: keyof Colors;
}

export const BANNER_WIDTH = 17;

const POLE = "M-.8-25a.8.8 0 0 1 1.6 0V-2.5a2.6 2.6 0 1 1-1.6 0z";
const PADLOCK = "M3.6-19h.9v-1a2.3 2.3 0 0 1 4.6 0v1h.9v4.4H3.6zM5.6-19H8v-1a1.2 1.2 0 0 0-2.4 0z";

/** One drawing for Skia and SVG alike. A private flag is dark, and carries a padlock. */
export function flagParts(isPrivate: boolean, width: number = BANNER_WIDTH): FlagPart[] {
  const padlock: FlagPart[] = isPrivate ? [{ path: PADLOCK, color: "page" }] : [];
  return [
    { path: `M0-25h${width}l-4 6.5 4 6.5H0z`, color: isPrivate ? "text" : "accentFill" },
    { path: POLE, color: "text" },
    ...padlock,
  ];
}

/** It ends above the foot, where the place's name may stand. */
export function flagBox(width: number = BANNER_WIDTH): Box {
  return { x: -3, y: -27, width: width + 4, height: 23 };
}
