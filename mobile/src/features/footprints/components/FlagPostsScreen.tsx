import FlagOff from "lucide-react-native/icons/flag-off";
import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { useFootprints, usePostsAtFlags } from "../queries";

/** The member's posts at one flag, or at several that the map can't tell apart. */
export function FlagPostsScreen({ placeIds }: { placeIds: string }): ReactNode {
  const posts = usePostsAtFlags(placeIds);
  const ids = placeIds.split(",");
  const [busiest, ...others] = (useFootprints().data?.flags ?? [])
    .filter(({ placeId }) => ids.includes(placeId))
    .sort((a, b) => b.posts - a.posts);
  const name = busiest?.name ?? "Your posts";

  return (
    <Screen>
      <TopBar title={others.length > 0 ? `${name} and ${others.length} more` : name} home="/map" />
      <PostGrid
        list={posts}
        header={<OfflineBanner />}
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
