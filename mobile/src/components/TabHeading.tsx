import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/theme";
import { Text } from "./Text";

interface Props {
  title: ReactNode;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function TabHeading({ title, children }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  title: { flex: 1, paddingVertical: 8 },
});
