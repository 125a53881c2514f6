import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StillMap } from "@/canvas/StillMap";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RefreshButton } from "@/components/RefreshButton";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { KIND_ICONS } from "@/features/places/lib/kinds";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { goToTab } from "@/lib/navigation";
import { counted } from "@/lib/wording";
import { usePlace, usePlacePosts } from "../queries";
import { PlaceCover, PlaceLoading } from "./PlaceCover";
import { PlaceRows } from "./PlaceRows";

export function PlaceScreen({ id }: { id: string }): ReactNode {
  const query = usePlace(id);
  const posts = usePlacePosts(id);
  // The cover comes from the posts, and would push the page down if it arrived later.
  const place = posts.query.isLoading ? undefined : query.data;
  const town = place?.town;

  function refresh(): Promise<void> {
    void query.refetch();
    return posts.refresh();
  }

  return (
    <Screen>
      <TopBar title="Place" subject={place?.name} home="/nearby">
        <RefreshButton onRefresh={refresh} />
      </TopBar>
      <OfflineBanner />
      {place ? (
        <PostGrid
          mosaic
          list={{ ...posts, refresh }}
          header={
            <View>
              <PlaceCover place={place} posts={posts.items} />
              <View style={styles.facts}>
                <StillMap stops={[place]} label={`Map of ${place.name}`} style={styles.map} />
                <PlaceRows places={place.highlights} />
                <View style={styles.count}>
                  {place.postCount > 0 && (
                    <Text role="heading" aria-level={2} variant="title">
                      {counted(place.postCount, "post")}
                    </Text>
                  )}
                  {town && (
                    <Chip
                      role="link"
                      icon={KIND_ICONS.town}
                      label={`All of ${town.name}`}
                      onPress={() => router.push(`/places/${town.id}`)}
                    />
                  )}
                </View>
              </View>
            </View>
          }
          empty={
            <Notice
              icon={Flag}
              title="No posts here yet"
              message="Be the first to plant a flag here."
            >
              <Button label="Open camera" icon={Camera} onPress={() => goToTab("/camera")} />
            </Notice>
          }
        />
      ) : (
        <NotLoaded query={query} skeleton={<PlaceLoading />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 14, padding: GUTTER, paddingBottom: 10 },
  map: { height: 150 },
  count: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
