import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { TapProps } from "./Tap";

/** A thumb drifts while it holds. */
const DRIFT = 400;

interface Props extends TapProps {
  held: boolean;
  onHeldChange: (held: boolean) => void;
}

/** A control that acts for as long as it is held. With a screen reader, each activation toggles it. */
export function Hold({ held, onHeldChange, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      pressRetentionOffset={DRIFT}
      onPressIn={() => onHeldChange(true)}
      onPressOut={() => onHeldChange(false)}
      // Without these, a browser ignores a quick tap, and ends a long touch with its own menu.
      onPress={() => undefined}
      onLongPress={() => undefined}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => onHeldChange(!held)}
      style={[styles.hold, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hold: { touchAction: "none", userSelect: "none" } });
