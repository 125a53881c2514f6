import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Glyph } from "@/components/Glyph";
import { MemberLink } from "@/components/MemberLink";
import { Text } from "@/components/Text";
import { timeAgo } from "@/lib/wording";
import { openProfile } from "../usecases/post-actions";

export function PostByline({ post }: { post: Post }): ReactNode {
  const isPrivate = post.visibility === "private";
  const facts = [isPrivate && "Only you", timeAgo(post.createdAt), post.editedAt && "edited"];
  return (
    <View style={styles.byline}>
      <MemberLink member={post.author} onPress={() => openProfile(post.author.id)} />
      <View style={styles.facts}>
        {isPrivate && <Glyph icon={Lock} size={13} tone="quiet" />}
        <Text variant="small" tone="quiet">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
    paddingVertical: 4,
  },
  facts: { flexDirection: "row", alignItems: "center", gap: 4 },
});
