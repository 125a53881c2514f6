import type { FlashListRef } from "@shopify/flash-list";
import { router, useIsFocused, useScrollToTop } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Mountain from "lucide-react-native/icons/mountain";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { RefreshButton } from "@/components/RefreshButton";
import { Screen } from "@/components/Screen";
import { Wordmark } from "@/components/Wordmark";
import { GUTTER } from "@/constants/theme";
import { asMember, openSignInSheet } from "@/features/auth/stores/sign-in-sheet";
import { sendDraft } from "@/features/drafts/errands";
import { isEdit } from "@/features/drafts/lib/draft";
import { PostCard, PostsLoading } from "@/features/posts/components/PostCard";
import { useOnline } from "@/lib/connection";
import { useCurrentSpace } from "@/lib/space/current-space";
import { useQueued } from "@/lib/space/hooks";
import { themed } from "@/lib/theme";
import { useFeed } from "../queries";

interface Props {
  /** Called once the feed is on the screen with a connection, and whenever the connection returns. */
  onShownToMember: () => void;
  /** Stands in the header, where a guest has Sign in. */
  memberAction: ReactNode;
}

function Feed({
  isMember,
  onShownToMember,
  memberAction,
}: Props & { isMember: boolean }): ReactNode {
  const styles = useStyles();
  const feed = useFeed();
  const list = useRef<FlashListRef<Post>>(null);
  const isFocused = useIsFocused();
  useScrollToTop(list);

  const isShownToMember = useOnline() && isMember && feed.query.data !== undefined;
  useEffect(() => {
    if (isShownToMember) onShownToMember();
  }, [isShownToMember, onShownToMember]);

  // A post will arrive at the top, so the feed goes there when the member sends one.
  const sending = useQueued(sendDraft).filter(({ payload }) => !isEdit(payload.draft)).length;
  const sentBefore = useRef(sending);
  useEffect(() => {
    if (!isFocused) return;
    if (sending > sentBefore.current) list.current?.scrollToTop();
    sentBefore.current = sending;
  }, [sending, isFocused]);

  function refreshFromTop(): Promise<void> {
    list.current?.scrollToTop();
    return feed.refresh();
  }

  return (
    <Screen edges={["top"]}>
      <View style={styles.header}>
        <Wordmark />
        <View style={styles.actions}>
          <RefreshButton onRefresh={refreshFromTop} />
          {isMember ? (
            memberAction
          ) : (
            <Button label="Sign in" look="link" onPress={openSignInSheet} />
          )}
        </View>
      </View>
      <OfflineBanner />
      <PagedList
        ref={list}
        source={feed}
        data={feed.items}
        renderItem={({ item }) => <PostCard post={item} />}
        drawDistance={800}
        skeleton={<PostsLoading />}
        empty={
          <Notice
            icon={Mountain}
            title="No posts yet – be the first"
            message="Share a photo from the road, or from just around the corner."
          >
            <Button
              label="Camera"
              icon={Camera}
              onPress={() => asMember(() => router.navigate("/camera"))}
            />
          </Notice>
        }
      />
    </Screen>
  );
}

/** Each account has a cache of its own, so the feed starts afresh when the account changes. */
export function FeedScreen(props: Props): ReactNode {
  const memberId = useCurrentSpace((space) => space?.memberId);
  return <Feed key={memberId} isMember={memberId !== undefined} {...props} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      minHeight: 52,
      paddingLeft: GUTTER - 2,
      paddingRight: 6,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    actions: { flexDirection: "row" },
  }),
);
