import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { RowsLoading } from "@/components/Bone";
import { Chip } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { useBlocked } from "../queries";
import { unblock } from "../usecases/block";

export function BlockedScreen(): ReactNode {
  const { space } = useMember();
  const blocked = useBlocked();
  return (
    <Screen>
      <TopBar title="Blocked members" home="/settings" />
      <OfflineBanner />
      <PagedList
        source={blocked}
        data={blocked.items}
        renderItem={({ item: member }) => (
          <View style={styles.row}>
            <Avatar member={member} size={44} />
            <Text variant="strong" style={styles.name}>
              {member.displayName}
            </Text>
            <Chip
              label="Unblock"
              aria-label={`Unblock ${member.displayName}`}
              onPress={() => toastFailure(unblock(space, member))}
            />
          </View>
        )}
        skeleton={<RowsLoading />}
        empty={
          <Notice
            icon={Ban}
            title="No one is blocked"
            message="You can block a member from their profile, a post, a comment or a conversation."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
  },
  name: { flex: 1, minWidth: 0 },
});
