import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Bone, Loading } from "@/components/Bone";
import { Photo } from "@/components/Photo";
import { PhotoTag } from "@/components/PhotoTag";
import { Scrim } from "@/components/Scrim";
import { Text } from "@/components/Text";
import { VideoTag } from "@/components/VideoTag";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { whereabouts } from "@/features/places/lib/describe";
import { describePost, frameShape } from "../lib/shape";
import { openPost } from "../usecases/post-actions";
import { LikeSurface } from "./LikeSurface";
import { PostByline } from "./PostByline";
import { PostReactions } from "./PostReactions";

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const { id, media, place, caption } = post;
  const [cover] = media;
  return (
    <View role="article" style={styles.card}>
      <PostByline post={post} />
      {cover && (
        <LikeSurface
          postId={id}
          label={describePost(post)}
          onTap={() => openPost(id)}
          style={[styles.cover, { aspectRatio: frameShape(cover) }]}
        >
          <Photo item={cover} size="preview" />
          <VideoTag lengthMs={cover.durationMs} style={styles.length} />
          {media.length > 1 && <PhotoTag label={`1 / ${media.length}`} style={styles.count} />}
          {place && (
            <Scrim>
              <Text variant="title" tone="white" numberOfLines={1}>
                {place.name}
              </Text>
              <Text variant="smallStrong" tone="white" numberOfLines={1}>
                {whereabouts(place)}
              </Text>
            </Scrim>
          )}
        </LikeSurface>
      )}
      <PostReactions post={post} onComment={() => openPost(id)} />
      {!!caption && (
        <Text
          numberOfLines={3}
          suppressHighlighting
          onPress={() => openPost(id)}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
});

export function PostsLoading(): ReactNode {
  return (
    <Loading>
      {[0, 1].map((index) => (
        <View key={index} style={styles.skeleton}>
          <View style={styles.skeletonByline}>
            <Bone width={32} height={32} borderRadius={16} />
            <Bone width={120} height={14} />
          </View>
          <Bone aspectRatio={3 / 2} borderRadius={CARD_RADIUS} />
          <Bone width="60%" height={14} />
        </View>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  cover: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  length: { top: 10, left: 10 },
  count: { position: "absolute", top: 10, right: 10 },
  caption: { overflow: "hidden" },
  skeleton: { gap: 12, padding: GUTTER },
  skeletonByline: { flexDirection: "row", alignItems: "center", gap: 10 },
});
