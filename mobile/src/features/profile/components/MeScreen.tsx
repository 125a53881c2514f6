import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Row, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { TabHeading } from "@/components/TabHeading";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { useAccountRefresh } from "@/features/auth/queries";
import { signOut } from "@/features/auth/usecases/sign-out";
import { DraftsRow } from "@/features/compose/components/DraftsRow";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { useMemberPosts } from "@/features/posts/queries";
import { askToConfirm } from "@/lib/ask";
import { goToTab } from "@/lib/navigation";
import { useMember } from "@/lib/space/hooks";

function confirmSignOut(): void {
  askToConfirm(
    {
      title: "Sign out?",
      message: "Your drafts and anything unsent stay on this device until you sign in again.",
    },
    {
      label: "Sign out",
      run() {
        goToTab("/");
        signOut();
      },
    },
  );
}

export function MeScreen(): ReactNode {
  const { account } = useMember();
  const posts = useMemberPosts(account.id);
  useAccountRefresh();

  return (
    <Screen edges={["top"]}>
      <TabHeading title="Me" />
      <OfflineBanner />
      <PostGrid
        list={posts}
        header={
          <View style={styles.header}>
            <RowGroup>
              <View style={styles.card}>
                <Avatar member={account} size={56} />
                <Text variant="title" style={styles.name}>
                  {account.displayName}
                </Text>
              </View>
            </RowGroup>
            <RowGroup>
              <DraftsRow />
              <Row icon={LogOut} title="Sign out" accessory={null} onPress={confirmSignOut} />
            </RowGroup>
            <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
              Posts
            </Text>
          </View>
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

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: GUTTER },
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: GUTTER },
  name: { flex: 1 },
  heading: { marginVertical: 10 },
});
