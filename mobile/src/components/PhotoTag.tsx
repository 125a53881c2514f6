import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { PHOTO_SHADE, PILL_RADIUS } from "@/constants/theme";
import { Glyph } from "./Glyph";
import { Text } from "./Text";

interface Props {
  label?: string;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A small dark pill that stands on a photo, such as "1 / 4". */
export function PhotoTag({ label, icon, style }: Props): ReactNode {
  return (
    <View style={[styles.tag, !!label && styles.withLabel, style]}>
      {icon && <Glyph icon={icon} size={14} tone="white" />}
      {!!label && (
        <Text variant="smallStrong" tone="white">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: PHOTO_SHADE,
    pointerEvents: "none",
  },
  withLabel: { paddingHorizontal: 10 },
});
