import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Text } from "./Text";

/** The ring in the corner of a photo that can be chosen. With `order` it shows that number. */
export function TickMark({ ticked, order }: { ticked: boolean; order?: number }): ReactNode {
  const styles = useStyles();
  const mark = order ? (
    <Text variant="smallStrong" tone="white" allowFontScaling={false}>
      {order}
    </Text>
  ) : (
    <Glyph icon={Check} size={16} tone="white" />
  );
  return <View style={[styles.ring, ticked && styles.ticked]}>{ticked && mark}</View>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ring: {
      position: "absolute",
      top: 6,
      right: 6,
      minWidth: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: PILL_RADIUS,
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: "rgba(0, 0, 0, 0.3)",
    },
    ticked: { backgroundColor: colors.accentFill },
  }),
);
