import type { ReactNode } from "react";
import { Text as PlainText, type TextProps } from "react-native";
import { TYPE, type Tone } from "@/constants/theme";
import { useColors } from "@/lib/theme";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  centered,
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      style={[TYPE[variant], { color }, centered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
