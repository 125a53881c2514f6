import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_RADIUS } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { formatCount } from "@/lib/wording";
import { Text } from "./Text";

const COUNTERS = [
  ["countries", "Country", "Countries"],
  ["cities", "City", "Cities"],
  ["posts", "Post", "Posts"],
] as const;

export type Counts = Record<(typeof COUNTERS)[number][0], number>;

/** Without counts, each value is a dash. */
export function labelCounts(counts: Counts | undefined): { value: string; label: string }[] {
  return COUNTERS.map(([key, one, many]) => ({
    value: counts ? formatCount(counts[key]) : "–",
    label: counts?.[key] === 1 ? one : many,
  }));
}

export function CounterTiles({
  counts,
  onMap,
}: {
  counts: Counts | undefined;
  onMap?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {labelCounts(counts).map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.tile, onMap && styles.onMap]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="small" tone="quiet" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tiles: { flexDirection: "row", gap: 8 },
    tile: {
      flex: 1,
      alignItems: "center",
      paddingVertical: 10,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    onMap: { backgroundColor: colors.page },
  }),
);
