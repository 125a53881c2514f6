import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { rememberFocus } from "@/lib/device/focus";
import { useTurnToPresent } from "@/lib/overlay-turns";
import { Toast } from "./ToastHost";

interface Props {
  label: string;
  transparent?: boolean;
  /** For Android's back button and a keyboard's Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A covered screen can present nothing, so it holds no turn. */
function InTurn({ children }: { children: ReactNode }): ReactNode {
  return useTurnToPresent(useIsFocused()) && children;
}

/** Covers the whole app for as long as it is rendered. */
export function Overlay({ label, transparent, onClose, children }: Props): ReactNode {
  // Modal's own memory of the focus comes too late when a field inside it takes the focus at once.
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  const modal = (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      {/* On a phone this is a window of its own, which hides the app's toast. */}
      {Platform.OS !== "web" && <Toast />}
    </Modal>
  );
  return Platform.OS === "ios" ? <InTurn>{modal}</InTurn> : modal;
}
