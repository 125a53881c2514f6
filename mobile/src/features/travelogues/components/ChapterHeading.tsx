import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Place } from "@wayflag/contract/places";
import { Text } from "@/components/Text";
import { listNames } from "@/lib/wording";

const MOST_NAMES = 3;

/** A small accent line with the day, over the names of that day's places. */
export function ChapterHeading({
  day,
  places,
}: {
  day: string;
  places: (Place | null | undefined)[];
}): ReactNode {
  const names = [
    ...new Set(
      places.flatMap((place) =>
        place && place.kind !== "unnamed" ? (place.town ?? place).name : [],
      ),
    ),
  ];
  return (
    <View role="heading" aria-level={2} accessible style={styles.heading}>
      <Text variant="smallStrong" tone="accent">
        {day}
      </Text>
      {names.length > 0 && (
        <Text variant="title">
          {names.length > MOST_NAMES ? `${names[0]} to ${names.at(-1)}` : listNames(names)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, flexShrink: 1 } });
