import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "@/constants/theme";

/** The width of the app's column: the window's, up to a limit. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
