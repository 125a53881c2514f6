import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { FLAG_MARK } from "@/constants/brand";
import { useColors } from "@/lib/theme";
import { Text } from "./Text";

export function Wordmark(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.wordmark}>
      <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
        <Path d={FLAG_MARK} fill={colors.accent} />
      </Svg>
      <Text role="heading" variant="title">
        Wayflag
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: "row", alignItems: "center", gap: 6 },
});
