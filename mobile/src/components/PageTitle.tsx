import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

function FocusedTitle({ title }: { title: string }): ReactNode {
  return useIsFocused() && <title>{`${title} · Wayflag`}</title>;
}

/** Names the browser's tab while its screen is in front. */
export function PageTitle({ title }: { title: string }): ReactNode {
  return Platform.OS === "web" && <FocusedTitle title={title} />;
}
