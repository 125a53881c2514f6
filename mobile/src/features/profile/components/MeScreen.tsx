import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PageTitle } from "@/components/PageTitle";
import { RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { TabHeading } from "@/components/TabHeading";
import { SignOutRow } from "@/features/auth/components/SignOutRow";
import { useAccountRefresh, useProfile } from "@/features/auth/queries";
import { DraftsRow } from "@/features/compose/components/DraftsRow";
import { MessagesButton } from "@/features/messages/components/MessagesButton";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { useMemberPosts } from "@/features/posts/queries";
import { ReportsRow } from "@/features/safety/components/ReportsScreen";
import { TraveloguesRow } from "@/features/travelogues/components/OnProfiles";
import { useMember } from "@/lib/space/hooks";
import { shareProfile } from "../usecases/share-profile";
import { ProfileHeader } from "./ProfileHeader";

export function MeScreen(): ReactNode {
  const { account } = useMember();
  const posts = useMemberPosts(account.id);
  const shared = useProfile(account.id).data;
  useAccountRefresh();

  return (
    <Screen edges={["top"]}>
      <PageTitle title="Me" />
      <TabHeading title="Me">
        {shared && (
          <IconButton icon={Share} label="Share profile" onPress={() => shareProfile(shared)} />
        )}
        <MessagesButton />
        <IconButton icon={Settings} label="Settings" onPress={() => router.push("/settings")} />
      </TabHeading>
      <OfflineBanner />
      <PostGrid
        list={posts}
        header={
          <ProfileHeader
            profile={account}
            withoutBio={account.needsName ? "Choose your name" : "Say a little about yourself"}
            onEdit={() => router.push("/settings/profile")}
          >
            <RowGroup>
              <TraveloguesRow />
              <DraftsRow />
              {account.isModerator && <ReportsRow />}
              <SignOutRow />
            </RowGroup>
          </ProfileHeader>
        }
        empty={
          <Notice
            icon={Images}
            title="Nothing posted yet"
            message="Your photos and videos will appear here."
          >
            <Button label="Open camera" icon={Camera} onPress={() => router.navigate("/camera")} />
          </Notice>
        }
      />
    </Screen>
  );
}
