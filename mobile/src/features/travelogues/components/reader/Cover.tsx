import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Travelogue } from "@wayflag/contract/travelogues";
import { PageTitle } from "@/components/PageTitle";
import { Photo } from "@/components/Photo";
import { Scrim } from "@/components/Scrim";
import { Text } from "@/components/Text";
import { FLOATING, GUTTER } from "@/constants/theme";
import { useColumnWidth } from "@/lib/layout";
import { formatDistance } from "@/lib/wording";
import { factsOf } from "../../lib/facts";

/** Without the part behind the status bar. */
export function useCoverHeight(): number {
  return useColumnWidth() * 0.8;
}

export function Cover({ travelogue }: { travelogue: Travelogue }): ReactNode {
  const { cover, title, route } = travelogue;
  const height = useCoverHeight() + useSafeAreaInsets().top;
  return (
    <View style={[styles.cover, { height }]}>
      <PageTitle title={title} />
      {cover && <Photo item={cover} size="preview" />}
      <Scrim style={styles.scrim}>
        <Text role="heading" variant="display" tone="white">
          {title}
        </Text>
        <Text variant="smallStrong" tone="white">
          {factsOf(travelogue, route.distanceKm > 0 && formatDistance(route.distanceKm))}
        </Text>
      </Scrim>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: FLOATING.edge },
  scrim: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 80 },
});
