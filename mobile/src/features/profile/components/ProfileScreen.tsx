import { format } from "date-fns/format";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Images from "lucide-react-native/icons/images";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import type { Profile } from "@wayflag/contract/members";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { GridLoading } from "@/components/GridLoading";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { useProfile } from "@/features/auth/queries";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { useMemberPosts } from "@/features/posts/queries";
import { offerMemberChoices } from "@/features/safety/usecases/member-choices";
import { TravelogueShelf } from "@/features/travelogues/components/OnProfiles";
import { isGone } from "@/lib/api/failures";
import { useMember } from "@/lib/space/hooks";
import { shareProfile } from "../usecases/share-profile";
import { ProfileHeader } from "./ProfileHeader";

function ProfileWithPosts({ profile, isOwn }: { profile: Profile; isOwn: boolean }): ReactNode {
  const { id, displayName, createdAt } = profile;
  return (
    <PostGrid
      list={useMemberPosts(id)}
      header={
        <ProfileHeader
          profile={profile}
          withoutBio={`On Wayflag since ${format(createdAt, "MMMM yyyy")}`}
        >
          {isOwn ? (
            <Button
              label="Edit profile"
              look="quiet"
              icon={Pencil}
              onPress={() => router.push("/settings/profile")}
            />
          ) : (
            <Button
              label="Message"
              icon={MessageSquare}
              onPress={() => router.push(`/messages/${id}`)}
            />
          )}
          <TravelogueShelf memberId={id} />
        </ProfileHeader>
      }
      empty={
        <Notice
          icon={Images}
          title="No posts yet"
          message={`What ${displayName} shares will appear here.`}
        />
      }
    />
  );
}

export function ProfileScreen({ id }: { id: string }): ReactNode {
  const { space } = useMember();
  const query = useProfile(id);
  const profile = isGone(query.error) ? undefined : query.data;
  const isOwn = id === space.memberId;

  return (
    <Screen>
      <TopBar title="Profile" subject={profile?.displayName}>
        {profile && (
          <IconButton icon={Share} label="Share profile" onPress={() => shareProfile(profile)} />
        )}
        {profile && !isOwn && (
          <IconButton
            icon={Ellipsis}
            label="Profile options"
            onPress={() => offerMemberChoices(space, profile)}
          />
        )}
      </TopBar>
      <OfflineBanner />
      {profile ? (
        <ProfileWithPosts profile={profile} isOwn={isOwn} />
      ) : (
        <NotLoaded
          query={query}
          skeleton={
            <>
              <RowsLoading count={4} />
              <GridLoading />
            </>
          }
        />
      )}
    </Screen>
  );
}
