import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING, GUTTER } from "@/constants/theme";
import { useOnline } from "@/lib/connection";
import { Glyph } from "./Glyph";
import { Text } from "./Text";

export function OfflineBanner({
  message = "Showing what was saved.",
}: {
  message?: string;
}): ReactNode {
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Glyph icon={WifiOff} size={15} tone="white" />
      <Text
        variant="smallStrong"
        tone="white"
        style={styles.words}
      >{`You're offline. ${message}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
    backgroundColor: FLOATING.fill,
  },
  words: { flexShrink: 1 },
});
