import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

const FILL = { display: "flex", flex: 1, flexDirection: "column", minHeight: 0 } as const;

/** In a browser the tabs lie on top of each other, and the keyboard would reach the covered ones. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? undefined : "hidden";
  return Platform.OS === "web" ? <div style={{ ...FILL, visibility }}>{children}</div> : children;
}
