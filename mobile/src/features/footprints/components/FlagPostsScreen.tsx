import { router } from "expo-router";
import FlagOff from "lucide-react-native/icons/flag-off";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { counted } from "@/lib/wording";
import { useFootprints, usePostsAtFlags } from "../queries";

/** The member's posts at one flag, or at several that the map can't tell apart. */
export function FlagPostsScreen({ placeIds }: { placeIds: string }): ReactNode {
  const posts = usePostsAtFlags(placeIds);
  const ids = placeIds.split(",");
  const [busiest, ...others] = (useFootprints().data?.flags ?? [])
    .filter(({ placeId }) => ids.includes(placeId))
    .sort((a, b) => b.posts - a.posts);
  const name = busiest?.name ?? "Your posts";
  const total = others.reduce((sum, flag) => sum + flag.posts, busiest?.posts ?? 0);

  return (
    <Screen>
      <TopBar title={others.length > 0 ? `${name} and ${others.length} more` : name} home="/map" />
      <OfflineBanner />
      <PostGrid
        mosaic
        list={posts}
        header={
          <View style={styles.header}>
            {busiest && (
              <>
                <Text role="heading" aria-level={2} variant="title">
                  {`${counted(total, "post")} of yours`}
                </Text>
                <Chip
                  role="link"
                  icon={Users}
                  label="Everyone's"
                  onPress={() => router.push(`/places/${busiest.placeId}`)}
                />
              </>
            )}
          </View>
        }
        noteOf={others.length > 0 ? ({ place }) => place?.name : undefined}
        empty={
          <Notice
            icon={FlagOff}
            title="No posts here"
            message="They may have been deleted or given another place."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
