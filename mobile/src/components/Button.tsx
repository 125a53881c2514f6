import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { CONTROL_RADIUS, type Tone } from "@/constants/theme";
import { themed, useColors } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

const TONES = { main: "white", quiet: "text", link: "accent" } satisfies Record<string, Tone>;

interface Props extends Omit<TapProps, "children"> {
  label: string;
  look?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  look = "main",
  icon,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const tone = TONES[look];
  const color = useColors()[tone];
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[look], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Glyph icon={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => {
  const block = { minHeight: 52, paddingHorizontal: 22, borderRadius: CONTROL_RADIUS };
  return StyleSheet.create({
    button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
    main: { ...block, backgroundColor: colors.accentFill },
    quiet: { ...block, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
    link: { paddingHorizontal: 10 },
    label: { flexShrink: 1 },
  });
});
