import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Bone, Loading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { useOwnTravelogues } from "../queries";
import { TravelogueCard, TravelogueDraftCard } from "./TravelogueCard";

const startNew = (): void => router.push("/travelogues/new");

export function TraveloguesScreen(): ReactNode {
  const list = useOwnTravelogues();
  return (
    <Screen>
      <TopBar title="Travelogues" home="/me">
        <Button label="New" look="link" onPress={startNew} />
      </TopBar>
      <OfflineBanner />
      <PagedList
        source={list}
        data={list.items}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {"blocks" in item ? (
              <TravelogueDraftCard draft={item} />
            ) : (
              <TravelogueCard travelogue={item} />
            )}
          </View>
        )}
        skeleton={
          <Loading style={styles.row}>
            <Bone aspectRatio={16 / 9} borderRadius={CARD_RADIUS} />
          </Loading>
        }
        empty={
          <Notice
            icon={BookOpen}
            title="No travelogues yet"
            message="Wayflag finds the trips in your photos. Tick the best, add a few words, and send your family the link."
          >
            <Button label="Start a travelogue" onPress={startNew} />
          </Notice>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
