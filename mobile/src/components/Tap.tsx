import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";
import { useKeys } from "@/lib/use-keys";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Keeps the focus ring off the content of a control that has no padding. */
export const RING_ROOM: ViewStyle = { marginHorizontal: -6, paddingHorizontal: 6 };

/** The base of every control: it has a role, fits a thumb, and shows that it was pressed. */
export function Tap({ role = "button", style, disabled, ...props }: TapProps): ReactNode {
  // react-native-web presses a link with no key, and takes Space only on a button.
  const missingKey = useKeys({
    [role === "link" ? "Enter" : " "]: ({ repeat, currentTarget }) =>
      repeat || currentTarget.click(),
  });
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(role !== "button" && missingKey)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
