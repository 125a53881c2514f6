import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { FixedScheme } from "@/lib/theme";

/** Camera, Edit and the full-screen viewer are black in either theme. */
export function Blackout({ children }: { children: ReactNode }): ReactNode {
  return (
    <FixedScheme value="black">
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </FixedScheme>
  );
}
