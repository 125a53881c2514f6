import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/theme";
import { useOnline } from "@/lib/connection";
import { themed } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Text } from "./Text";

export function OfflineBanner({
  message = "Showing what was saved.",
}: {
  message?: string;
}): ReactNode {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Glyph icon={WifiOff} size={15} tone="page" />
      <Text
        variant="smallStrong"
        tone="page"
        style={styles.words}
      >{`You're offline. ${message}`}</Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 7,
      backgroundColor: colors.text,
    },
    words: { flexShrink: 1 },
  }),
);
