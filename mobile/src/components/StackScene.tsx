import { useIsFocused } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { Platform } from "react-native";

function KeptFocus({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const keyed = useRef<EventTarget>(null);
  useEffect(() => {
    if (isInFront && keyed.current instanceof HTMLElement)
      keyed.current.focus({ preventScroll: true });
  }, [isInFront]);
  return (
    <div
      onKeyDownCapture={({ target }) => (keyed.current = target)}
      onPointerDownCapture={() => (keyed.current = null)}
      style={{ display: "contents" }}
    >
      {children}
    </div>
  );
}

/** Whoever leaves a screen by keyboard comes back to the control that they left it by. */
export function StackScene({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === "web" ? <KeptFocus>{children}</KeptFocus> : children;
}
