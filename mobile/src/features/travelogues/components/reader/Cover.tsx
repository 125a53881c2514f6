import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Travelogue } from "@wayflag/contract/travelogues";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { Scrim } from "@/components/Scrim";
import { Text } from "@/components/Text";
import { FLOATING, GUTTER } from "@/constants/theme";
import { useColumnWidth } from "@/lib/layout";
import { goBack } from "@/lib/navigation";
import { formatDistance } from "@/lib/wording";
import { factsOf } from "../../lib/facts";

export function Cover({ travelogue }: { travelogue: Travelogue }): ReactNode {
  const { cover, title, route } = travelogue;
  const height = useColumnWidth() * 0.8 + useSafeAreaInsets().top;
  return (
    <View style={[styles.cover, { height }]}>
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

/** Stays over the page as it scrolls. `children` are the buttons at the right. */
export function FloatingBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.bar, { top: useSafeAreaInsets().top + 10 }]}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPhoto
        onPress={() => goBack("/travelogues")}
        style={styles.back}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: FLOATING.edge },
  scrim: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 80 },
  bar: {
    position: "absolute",
    left: 14,
    right: 14,
    flexDirection: "row",
    gap: 8,
    pointerEvents: "box-none",
  },
  back: { marginRight: "auto" },
});
