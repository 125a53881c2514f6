import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Glyph } from "@/components/Glyph";
import { RING_ROOM, Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { asMember } from "@/features/auth/stores/sign-in-sheet";
import { counted, formatCount } from "@/lib/wording";
import { usePostToSend } from "../stores/post-to-send";
import { likeAsMember } from "../usecases/post-actions";

export function PostReactions({
  post,
  onComment,
}: {
  post: Post;
  onComment: () => void;
}): ReactNode {
  const { id, liked, likeCount, commentCount } = post;
  return (
    <View style={styles.reactions}>
      <Tap
        aria-label={`${liked ? "Unlike" : "Like"}, ${counted(likeCount, "like")}`}
        onPress={() => likeAsMember(id, !liked)}
        style={styles.reaction}
      >
        <Glyph icon={Heart} tone={liked ? "accent" : "text"} filled={liked} />
        <Text variant="strong">{formatCount(likeCount)}</Text>
      </Tap>
      <Tap
        aria-label={`Comment, ${counted(commentCount, "comment")}`}
        onPress={onComment}
        style={styles.reaction}
      >
        <Glyph icon={MessageCircle} />
        <Text variant="strong">{formatCount(commentCount)}</Text>
      </Tap>
      {post.visibility === "public" && post.status === "published" && (
        <Tap
          aria-label="Send this post"
          onPress={() => asMember(() => usePostToSend.setState(post, true))}
          style={[styles.reaction, styles.send]}
        >
          <Glyph icon={Send} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: "row", gap: 22 },
  reaction: { flexDirection: "row", alignItems: "center", gap: 6, ...RING_ROOM },
  send: { justifyContent: "flex-end", marginLeft: "auto" },
});
