import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False while the app, or its browser tab, is out of sight. */
export function useAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
