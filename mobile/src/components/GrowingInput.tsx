import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { TYPE } from "@/constants/theme";
import { useColors } from "@/lib/theme";
import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  variant?: keyof typeof TYPE;
  ref?: Ref<TextInput>;
}

/** Borderless text entry that is as tall as its text. An unseen copy of the text sets the height. */
export function GrowingInput({ label, variant = "reading", style, ...input }: Props): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Text aria-hidden variant={variant} style={[styles.sizer, style]}>
        {`${input.value || (input.placeholder ?? "")}\u200b`}
      </Text>
      <TextInput
        aria-label={label}
        multiline
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        style={[TYPE[variant], styles.input, { color: colors.text }, style]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0, overflow: "hidden" },
  // The caret shows the focus.
  input: {
    position: "absolute",
    inset: 0,
    padding: 0,
    verticalAlign: "top",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
