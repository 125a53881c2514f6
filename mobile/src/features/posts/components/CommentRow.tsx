import Ellipsis from "lucide-react-native/icons/ellipsis";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { MemberLink } from "@/components/MemberLink";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { blockChoice } from "@/features/safety/usecases/block";
import { reportChoice } from "@/features/safety/usecases/report";
import { offerChoices } from "@/lib/ask";
import { useMember } from "@/lib/space/hooks";
import { timeAgo } from "@/lib/wording";
import { removeComment } from "../errands";
import type { ShownComment } from "../queries";
import { openProfile } from "../usecases/post-actions";

export function CommentRow({
  comment,
  postAuthorId,
}: {
  comment: ShownComment;
  postAuthorId: string;
}): ReactNode {
  const { account, space } = useMember();
  const { outbox } = space;
  const { id, postId, author, text, unsent } = comment;
  const isOwn = account.id === author.id;
  const mayDelete = isOwn || account.id === postAuthorId;
  const unsentNote = unsent?.failed ? "Not sent" : "Sending…";

  async function remove(): Promise<void> {
    // Also for one that is unsent here: it may have arrived, with only the reply lost.
    await outbox.add(removeComment, { postId, id });
    if (unsent) await outbox.withdraw(unsent.id);
  }

  function offerOptions(): void {
    offerChoices({ title: "Comment", message: unsent?.failed?.reason }, [
      unsent?.failed && { label: "Try again", icon: RotateCw, run: () => outbox.retry(unsent.id) },
      !isOwn && reportChoice({ kind: "comment", id }),
      !isOwn && blockChoice(space, author),
      mayDelete && { label: "Delete comment", icon: Trash, destructive: true, run: remove },
    ]);
  }

  return (
    <View style={styles.comment}>
      <View style={styles.byline}>
        <MemberLink member={author} onPress={() => openProfile(author.id)} />
        <Text variant="small" tone={unsent?.failed ? "accent" : "quiet"} style={styles.time}>
          {unsent ? unsentNote : timeAgo(comment.createdAt)}
        </Text>
        <IconButton icon={Ellipsis} label="Comment options" tone="quiet" onPress={offerOptions} />
      </View>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingLeft: GUTTER, paddingRight: 6, paddingBottom: 8 },
  byline: { flexDirection: "row", alignItems: "center", gap: 8 },
  time: { flexGrow: 1, flexShrink: 0 },
  text: { marginTop: -8, marginLeft: 42, marginRight: 10 },
});
