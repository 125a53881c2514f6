import { router } from "expo-router";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import type { Byline } from "@wayflag/contract/members";
import { messageText } from "@wayflag/contract/messages";
import type { Post } from "@wayflag/contract/posts";
import { typedText } from "@wayflag/contract/text";
import { Avatar } from "@/components/Avatar";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Glyph } from "@/components/Glyph";
import { NotLoaded } from "@/components/NotLoaded";
import { RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { MembersOnly } from "@/features/auth/components/MembersOnly";
import { usePostToSend } from "@/features/posts/stores/post-to-send";
import { useCurrentSpace } from "@/lib/space/current-space";
import { useMember } from "@/lib/space/hooks";
import { showToast, toastFailure } from "@/lib/toast";
import { useUnsentText } from "@/lib/use-unsent-text";
import { queueMessage } from "../errands";
import { useConversations } from "../queries";

const optionalNote = typedText({ max: LIMITS.message });

const close = (): void => usePostToSend.setState(null, true);

function SendPostSheet({ post: { id: postId, author } }: { post: Post }): ReactNode {
  const { space } = useMember();
  const { query, items } = useConversations();
  const [note, setNote] = useUnsentText(`card ${postId}`);
  const fault = optionalNote.safeParse(note).error?.issues[0]?.message;
  const peers = items.map(({ peer }) => peer).filter(({ id }) => id !== author.id);
  const recipients = author.id === space.memberId ? peers : [author, ...peers];

  async function sendTo(recipient: Byline): Promise<void> {
    close();
    await queueMessage(space, recipient, { postId, text: messageText.safeParse(note).data });
    setNote("");
    showToast(`On its way to ${recipient.displayName}.`, {
      label: "Open",
      run: () => router.push(`/messages/${recipient.id}`),
    });
  }

  return (
    <Sheet title="Send this post" onClose={close}>
      {recipients.length > 0 && (
        <>
          <Field
            hideLabel
            label="Add a message"
            placeholder="Add a message"
            value={note}
            onChangeText={setNote}
            error={fault}
          />
          <RowGroup>
            {recipients.map((member) => (
              <Tap
                key={member.id}
                aria-label={`Send to ${member.displayName}`}
                disabled={!!fault}
                onPress={() => toastFailure(sendTo(member))}
                style={styles.recipient}
              >
                <Avatar member={member} />
                <Text variant="strong" style={styles.name}>
                  {member.displayName}
                  {member === author && <Text tone="quiet"> · author</Text>}
                </Text>
                <Glyph icon={Send} size={20} tone="accent" />
              </Tap>
            ))}
          </RowGroup>
        </>
      )}
      {query.hasNextPage && (
        <Button
          label="More people"
          look="link"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {query.data ? (
        <Text variant="small" tone="quiet">
          People appear here once you have talked. To start, tap Message on their profile.
        </Text>
      ) : (
        <NotLoaded query={query} skeleton={<RowsLoading count={1} />} />
      )}
    </Sheet>
  );
}

export function SendPostHost(): ReactNode {
  const post = usePostToSend();
  if (!useCurrentSpace() || !post) return null;
  return (
    <MembersOnly>
      <SendPostSheet post={post} />
    </MembersOnly>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  name: { flex: 1, minWidth: 0 },
});
