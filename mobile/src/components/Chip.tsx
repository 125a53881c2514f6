import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/theme";
import { useColors } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

interface Props extends Omit<TapProps, "children" | "style"> {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip one of a set of radio buttons. */
  selected?: boolean;
  onCard?: boolean;
}

export function Chip({ label, icon, selected, onCard, ...props }: Props): ReactNode {
  const colors = useColors();
  const resting = onCard ? colors.page : colors.card;
  const tone = selected ? "page" : "text";
  return (
    <Tap
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.text : resting }]}>
        {icon && <Glyph icon={icon} size={16} tone={tone} />}
        <Text variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
});
