import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CONTROL_RADIUS, GUTTER, SCHEMES } from "@/constants/theme";

const RING = 4;

export const SWATCH_ROW: ViewStyle = {
  flexDirection: "row",
  gap: 2,
  paddingHorizontal: GUTTER - RING,
};

interface Props {
  label: string;
  /** Shows the label under the picture. */
  captioned?: boolean;
  side: number;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A small picture that is one of a set to choose from. */
export function Swatch({ label, captioned, side, selected, onPress, children }: Props): ReactNode {
  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <View style={[styles.picture, { width: side, height: side }]}>{children}</View>
      </View>
      {captioned && (
        <Text variant="smallStrong" tone={selected ? "accent" : "quiet"}>
          {label}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: "center", gap: 4 },
  ring: {
    padding: RING / 2,
    borderWidth: RING / 2,
    borderColor: "transparent",
    borderRadius: CONTROL_RADIUS,
  },
  selected: { borderColor: SCHEMES.black.accent },
  picture: {
    borderRadius: CONTROL_RADIUS - RING,
    overflow: "hidden",
    backgroundColor: SCHEMES.black.card,
  },
});
