import type { Conversation, Message } from "@wayflag/contract/messages";
import type { Entry } from "@/lib/outbox/errand";
import type { Letter } from "../errands";

export interface ShownMessage extends Omit<Message, "conversationId" | "recipientId"> {
  /** Present until the server has it. */
  unsent?: Entry;
}

/** Its id is the other member's, since a conversation has none before its first message arrives. */
export interface ShownConversation extends Pick<Conversation, "id" | "peer" | "unreadCount"> {
  lastMessage: ShownMessage;
}

function asMessage(entry: Entry<Letter>, senderId: string): ShownMessage {
  const { id, text, postId } = entry.payload;
  return {
    id,
    text,
    postId,
    senderId,
    sentAt: new Date(entry.queuedAt).toISOString(),
    unsent: entry,
  };
}

/** Newest first, and what is unsent is the newest. `queued` is oldest first. */
export function threadWithUnsent(
  sent: Message[],
  queued: Entry<Letter>[],
  memberId: string,
): ShownMessage[] {
  const unsent = queued.filter(({ payload }) => !sent.some(({ id }) => id === payload.id));
  return [
    ...unsent.map((entry) => asMessage(entry, memberId)).reverse(),
    ...[...sent].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt)),
  ];
}

export function conversationsWithUnsent(
  listed: Conversation[],
  queued: Entry<Letter>[],
  memberId: string,
): ShownConversation[] {
  return queued.reduce(
    (others, entry) => {
      const peer = entry.payload.recipient;
      const unreadCount = others.find(({ id }) => id === peer.id)?.unreadCount ?? 0;
      return [
        { id: peer.id, peer, unreadCount, lastMessage: asMessage(entry, memberId) },
        ...others.filter(({ id }) => id !== peer.id),
      ];
    },
    listed.map((conversation): ShownConversation => ({
      ...conversation,
      id: conversation.peer.id,
    })),
  );
}

export function unsentNote({ unsent }: ShownMessage): string | undefined {
  return unsent && (unsent.failed ? "Not sent" : "Pending");
}
