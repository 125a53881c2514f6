import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, GRID_GAP } from "@/constants/theme";

/** The width of the app's column: the window's, up to a limit. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}

/** The side of one square in a grid of three columns. */
export function useTileSide(): number {
  return (useColumnWidth() - 2 * GRID_GAP) / 3;
}

export function inThrees<Item extends { id: string }>(
  items: Item[],
): { id: string; items: Item[] }[] {
  return items.flatMap(({ id }, index) =>
    index % 3 === 0 ? { id, items: items.slice(index, index + 3) } : [],
  );
}
