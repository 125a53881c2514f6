import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Message, NewMessage } from "@wayflag/contract/messages";
import type { Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { createOnce } from "@/core/repeatable-writes";
import { holdVisibleMember } from "@/modules/members/repository";
import { lockVisiblePost } from "@/modules/posts/repository";
import { requirePeer } from "./reading";
import {
  appendMessage,
  countReceivedAfter,
  deleteMessageRow,
  findMessage,
  findParticipants,
  lowerUnread,
  type ParticipantRow,
} from "./repository";
import { messageView, stateView } from "./views";

function announce({ sockets }: Context, sides: ParticipantRow[], removedMessageId?: string): void {
  for (const side of sides)
    sockets.of(side.memberId).emit("conversation:update", { ...stateView(side), removedMessageId });
}

/** The socket and REST both end here. A repeat is announced to no one. */
export async function deliver(
  context: Context,
  input: NewMessage,
  { memberId: senderId }: Viewer,
): Promise<Message> {
  const { id, recipientId, postId } = input;
  if (recipientId === senderId) throw new Refusal("invalid_input", "You can't message yourself.");

  let sides: ParticipantRow[] = [];
  const message = messageView(
    await createOnce(context.db, {
      id,
      kind: "message",
      ownerId: senderId,
      async create(tx) {
        if (!(await holdVisibleMember(tx, recipientId, senderId))) throw notFound("member");
        if (postId && !(await lockVisiblePost(tx, postId, senderId))) throw notFound("post");
        sides = await appendMessage(tx, { ...input, senderId });
      },
      read: () => findMessage(context.db, id),
    }),
  );
  for (const { memberId } of sides) context.sockets.of(memberId).emit("message:new", message);
  announce(context, sides);
  return message;
}

export async function markReadThrough(
  context: Context,
  { id: conversationId, messageId }: { id: string; messageId: string },
  viewer: Viewer,
): Promise<void> {
  const { memberId } = viewer;
  await requirePeer(context, { conversationId }, viewer);
  const message = await findMessage(context.db, messageId);
  if (message?.conversationId !== conversationId) throw notFound("message");
  const changed = await inTransaction(context.db, async (tx) => {
    const floor = await countReceivedAfter(tx, message, memberId);
    return lowerUnread(tx, { conversationId, memberId }, { floor });
  });
  announce(context, changed);
}

/** Gives a function that tells both members, for after the transaction. */
export async function removeMessage(tx: Queries, id: string): Promise<(context: Context) => void> {
  const message = await deleteMessageRow(tx, id);
  if (!message) return () => undefined;
  const { conversationId, recipientId: memberId } = message;
  // It was unread if more are unread than came after it.
  const floor = await countReceivedAfter(tx, message, memberId);
  await lowerUnread(tx, { conversationId, memberId }, { floor, most: 1 });
  const sides = await findParticipants(tx, conversationId);
  return (context) => announce(context, sides, id);
}
