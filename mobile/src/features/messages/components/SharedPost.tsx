import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Bone, Loading } from "@/components/Bone";
import { Glyph } from "@/components/Glyph";
import { Photo } from "@/components/Photo";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CARD_RADIUS } from "@/constants/theme";
import { describePost } from "@/features/posts/lib/shape";
import { usePost } from "@/features/posts/queries";
import { openPost } from "@/features/posts/usecases/post-actions";
import { isGone } from "@/lib/api/failures";
import { themed } from "@/lib/theme";

/** A post's card. It asks for the post as its reader, so it shows only what they may see now. */
export function SharedPost({ id }: { id: string }): ReactNode {
  const styles = useStyles();
  const { query, post } = usePost(id);

  if (post) {
    const [cover] = post.media;
    return (
      <Tap aria-label={describePost(post)} onPress={() => openPost(id)} style={styles.card}>
        <View style={styles.cover}>{cover && <Photo item={cover} size="preview" />}</View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {post.place?.name ?? (post.caption || "A post")}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            By {post.author.displayName}
          </Text>
        </View>
      </Tap>
    );
  }
  const isUnavailable = isGone(query.error) || query.data !== undefined;
  if (query.isFetching && !isUnavailable) {
    return (
      <Loading style={styles.card}>
        <Bone aspectRatio={1} />
      </Loading>
    );
  }
  return (
    <View style={[styles.card, styles.words, styles.missing]}>
      <Glyph icon={ImageOff} size={18} tone="quiet" />
      <Text variant="small" tone="quiet" style={styles.reason}>
        {isUnavailable ? "This post is unavailable" : "This post hasn't loaded"}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      width: 216,
      maxWidth: "100%",
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: "hidden",
    },
    cover: { aspectRatio: 4 / 3 },
    words: { paddingHorizontal: 12, paddingVertical: 9 },
    missing: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 48 },
    reason: { flex: 1 },
  }),
);
