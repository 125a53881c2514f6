import { router } from "expo-router";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { goToTab } from "@/lib/navigation";
import { themed } from "@/lib/theme";
import { timeAgo } from "@/lib/wording";
import { unsentNote, type ShownConversation } from "../lib/with-unsent";
import { useConversations } from "../queries";
import { UnreadBadge } from "./MessagesButton";

function ConversationRow({ peer, lastMessage, unreadCount }: ShownConversation): ReactNode {
  const styles = useStyles();
  const preview = `${lastMessage.senderId === peer.id ? "" : "You: "}${lastMessage.text ?? "Sent a post"}`;
  const when = unsentNote(lastMessage) ?? timeAgo(lastMessage.sentAt);
  const facts = [peer.displayName, unreadCount > 0 && `${unreadCount} unread`, preview, when];
  return (
    <Tap
      role="link"
      aria-label={facts.filter(Boolean).join(", ")}
      onPress={() => router.push(`/messages/${peer.id}`)}
      style={styles.row}
    >
      <Avatar member={peer} size={48} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {peer.displayName}
          </Text>
          <Text variant="small" tone={lastMessage.unsent?.failed ? "accent" : "quiet"}>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          <Text tone={unreadCount > 0 ? "text" : "quiet"} numberOfLines={1} style={styles.fill}>
            {preview}
          </Text>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Tap>
  );
}

export function ConversationsScreen(): ReactNode {
  const conversations = useConversations();
  return (
    <Screen>
      <TopBar title="Messages" />
      <OfflineBanner />
      <PagedList
        source={conversations}
        data={conversations.items}
        renderItem={({ item }) => <ConversationRow {...item} />}
        skeleton={<RowsLoading count={5} />}
        empty={
          <Notice
            icon={MessagesSquare}
            title="No messages yet"
            message="Curious about a place? Open the profile of someone who was there, and tap Message."
          >
            <Button label="Browse the feed" onPress={() => goToTab("/")} />
          </Notice>
        }
      />
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: GUTTER },
    words: {
      flex: 1,
      gap: 2,
      paddingVertical: 14,
      paddingRight: GUTTER,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    line: { flexDirection: "row", alignItems: "center", gap: 10 },
    fill: { flex: 1 },
  }),
);
