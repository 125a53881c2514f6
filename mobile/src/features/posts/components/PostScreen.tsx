import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPin from "lucide-react-native/icons/map-pin";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import type { Post } from "@wayflag/contract/posts";
import { RowsLoading } from "@/components/Bone";
import { IconButton } from "@/components/IconButton";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Row, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { SendBar } from "@/components/SendBar";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { whereabouts } from "@/features/places/lib/describe";
import { newId } from "@/lib/ids";
import { useMember } from "@/lib/space/hooks";
import { sendComment } from "../errands";
import { useComments, usePost } from "../queries";
import { offerAuthorChoices } from "../usecases/post-actions";
import { offerReaderChoices } from "../usecases/reader-choices";
import { CommentRow } from "./CommentRow";
import { PostByline } from "./PostByline";
import { PostsLoading } from "./PostCard";
import { PostMedia } from "./PostMedia";
import { PostReactions } from "./PostReactions";

function PostContent({ post, onComment }: { post: Post; onComment: () => void }): ReactNode {
  const { place, caption } = post;
  return (
    <>
      <View style={styles.inset}>
        <PostByline post={post} />
      </View>
      <PostMedia post={post} />
      <View style={styles.inset}>
        <PostReactions post={post} onComment={onComment} />
        {!!caption && (
          <Text selectable variant="reading" style={styles.block}>
            {caption}
          </Text>
        )}
        {place && (
          <RowGroup style={styles.block}>
            <Row
              role="link"
              icon={MapPin}
              title={place.name}
              detail={whereabouts(place)}
              onPress={() => router.push(`/places/${place.id}`)}
            />
          </RowGroup>
        )}
        <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
          Comments
        </Text>
      </View>
    </>
  );
}

function PostWithComments({
  post,
  reloadPost,
}: {
  post: Post;
  reloadPost: () => unknown;
}): ReactNode {
  const { outbox } = useMember().space;
  const comments = useComments(post.id);
  const input = useRef<TextInput>(null);

  function refresh(): Promise<void> {
    reloadPost();
    return comments.refresh();
  }

  return (
    <>
      <PagedList
        source={{ query: comments.query, refresh }}
        data={comments.items}
        renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.author.id} />}
        ListHeaderComponent={<PostContent post={post} onComment={() => input.current?.focus()} />}
        skeleton={<RowsLoading count={2} />}
        empty={
          <Text tone="quiet" style={styles.inset}>
            No comments yet. Say hello, or ask about the place.
          </Text>
        }
      />
      <SendBar
        ref={input}
        topic={`comment ${post.id}`}
        label="Add a comment"
        max={LIMITS.comment}
        onSend={(text) => outbox.add(sendComment, { postId: post.id, id: newId(), text })}
      />
    </>
  );
}

export function PostScreen({ id }: { id: string }): ReactNode {
  const { account, space } = useMember();
  const { query, post } = usePost(id);
  const offerOptions = post?.author.id === account.id ? offerAuthorChoices : offerReaderChoices;
  return (
    <Screen>
      <TopBar title="Post" subject={post ? `Post by ${post.author.displayName}` : undefined}>
        {post && (
          <IconButton
            icon={Ellipsis}
            label="Post options"
            onPress={() => offerOptions(space, post)}
          />
        )}
      </TopBar>
      <OfflineBanner />
      {post ? (
        <PostWithComments post={post} reloadPost={query.refetch} />
      ) : (
        <NotLoaded query={query} skeleton={<PostsLoading />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER },
  block: { marginBottom: 12 },
  heading: { marginVertical: 6 },
});
