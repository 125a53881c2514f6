import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/Rows";
import { SidewaysList } from "@/components/SidewaysList";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { useColumnWidth } from "@/lib/layout";
import { useOwnTravelogues, useTravelogues } from "../queries";
import { TravelogueCard } from "./TravelogueCard";

/** The way in, on Me. */
export function TraveloguesRow(): ReactNode {
  const { items, query } = useOwnTravelogues();
  const count = `${items.length || ""}${query.hasNextPage ? "+" : ""}`;
  return (
    <Row
      role="link"
      icon={BookOpen}
      title="Travelogues"
      value={count}
      onPress={() => router.push("/travelogues")}
    />
  );
}

/** Another member's public travelogues, side by side. It stands inside the page's gutters. */
export function TravelogueShelf({ memberId }: { memberId: string }): ReactNode {
  const { items, query } = useTravelogues(memberId);
  const width = (useColumnWidth() - 2 * GUTTER) * (items.length > 1 ? 0.82 : 1);
  if (items.length === 0) return null;
  return (
    <View>
      <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
        Travelogues
      </Text>
      <SidewaysList
        data={items}
        renderItem={({ item }) => (
          <View style={{ width }}>
            <TravelogueCard travelogue={item} />
          </View>
        )}
        onEndReached={() => void (query.hasNextPage && query.fetchNextPage())}
        style={styles.shelf}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: 10 },
  shelf: { marginHorizontal: -GUTTER },
  cards: { gap: 10, paddingHorizontal: GUTTER },
});
