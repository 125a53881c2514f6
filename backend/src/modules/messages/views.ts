import type { Conversation, ConversationState, Message } from "@wayflag/contract/messages";
import { bylineView } from "@/modules/members/views";
import type { MessageRow, ParticipantRow, ShownConversation } from "./repository";

export function messageView(row: MessageRow): Message {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

export function stateView(side: ParticipantRow): ConversationState {
  return {
    id: side.conversationId,
    memberIds: [side.memberId, side.peerId].sort(),
    lastMessageAt: side.lastMessageAt.toISOString(),
    unreadCount: side.unreadCount,
  };
}

export function conversationView(row: ShownConversation, origin: string): Conversation {
  return {
    ...stateView(row),
    peer: bylineView(row.peer, origin),
    lastMessage: messageView(row.lastMessage),
  };
}
