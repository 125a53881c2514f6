import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useRef, type ReactNode, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import type { Byline } from "@wayflag/contract/members";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { MemberLink } from "@/components/MemberLink";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { SendBar } from "@/components/SendBar";
import { TopBar } from "@/components/TopBar";
import { useProfile } from "@/features/auth/queries";
import { openProfile } from "@/features/posts/usecases/post-actions";
import { offerMemberChoices } from "@/features/safety/usecases/member-choices";
import { isGone } from "@/lib/api/failures";
import { useMember } from "@/lib/space/hooks";
import { queueMessage } from "../errands";
import { useMarkRead } from "../hooks/use-mark-read";
import type { ShownMessage } from "../lib/with-unsent";
import { useConversations, useThread, type Thread } from "../queries";
import { MessageRow } from "./MessageRow";

/** A reader who has scrolled up stays put when a message arrives. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface HistoryProps {
  thread: Thread;
  peer: Byline;
  ref: Ref<FlatList<ShownMessage>>;
}

function History({ thread: { query, shown }, peer, ref }: HistoryProps): ReactNode {
  const loadEarlier = (): void =>
    void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));

  if (shown.length === 0) {
    return query.data ? (
      <Notice
        icon={MessagesSquare}
        title="Say hello"
        message={`Ask ${peer.displayName} about a place, or about a shot.`}
      />
    ) : (
      <NotLoaded query={query} skeleton={<RowsLoading />} />
    );
  }
  // Not FlashList, which can't be inverted, and so can't grow upwards without jumping.
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={shown}
      renderItem={({ item, index }) => (
        <MessageRow message={item} peerName={peer.displayName} earlier={shown[index + 1]} />
      )}
      initialNumToRender={LIMITS.pageSize}
      onEndReached={loadEarlier}
      onEndReachedThreshold={0.2}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Earlier messages"
            look="link"
            busy={query.isFetchingNextPage}
            onPress={loadEarlier}
          />
        ) : null
      }
    />
  );
}

export function ThreadScreen({ peerId }: { peerId: string }): ReactNode {
  const { space } = useMember();
  const thread = useThread(peerId);
  const profile = useProfile(peerId);
  const listed = useConversations().items.find(({ id }) => id === peerId);
  const peer = listed?.peer ?? profile.data;
  const list = useRef<FlatList<ShownMessage>>(null);
  useMarkRead(thread);

  if (!peer || (isGone(thread.query.error) && thread.shown.length === 0)) {
    return (
      <Screen>
        <TopBar title="Conversation" home="/messages" />
        <NotLoaded query={peer ? thread.query : profile} skeleton={<RowsLoading />} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar
        title={<MemberLink member={peer} onPress={() => openProfile(peerId)} />}
        subject={`Messages with ${peer.displayName}`}
        home="/messages"
      >
        <IconButton
          icon={Ellipsis}
          label="Conversation options"
          onPress={() => offerMemberChoices(space, peer)}
        />
      </TopBar>
      <OfflineBanner message="Messages will wait." />
      <View style={styles.history}>
        <History ref={list} thread={thread} peer={peer} />
      </View>
      <SendBar
        topic={`message ${peerId}`}
        label="Write a message"
        max={LIMITS.message}
        onSend={(text) => {
          list.current?.scrollToOffset({ offset: 0, animated: false });
          return queueMessage(space, peer, { text });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  history: { flex: 1, overflow: "hidden" },
  messages: { paddingVertical: 8 },
});
