import { z } from "zod";
import { byId, cursor, endpoint, noData, noInput, recordId } from "./endpoint";
import { LIMITS } from "./limits";
import { byline } from "./members";
import { typedText } from "./text";

/** A card holds only the post's id. Its reader asks for the post, and is checked each time. */
const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  recipientId: z.string(),
  text: z.string().nullable(),
  postId: z.string().nullable(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof message>;

const conversationState = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  lastMessageAt: z.string(),
  unreadCount: z.number(),
});
export type ConversationState = z.infer<typeof conversationState>;

const conversation = conversationState.extend({ peer: byline, lastMessage: message });
export type Conversation = z.infer<typeof conversation>;

const inbox = z.object({ unreadCount: z.number(), lastMessageAt: z.string().nullable() });
export type Inbox = z.infer<typeof inbox>;

const NOTHING_TO_SEND = "Write a message first.";
export const messageText = typedText({ max: LIMITS.message, required: NOTHING_TO_SEND });

export const sendMessage = endpoint({
  method: "POST",
  path: "/messages",
  summary: "Send a text, a post's card, or both",
  input: z
    .object({
      id: recordId,
      recipientId: recordId,
      text: z
        .string()
        .transform((typed) => typed || null)
        .pipe(messageText.nullable())
        .nullish(),
      postId: recordId.nullish(),
    })
    .refine(({ text, postId }) => text || postId, { error: NOTHING_TO_SEND, path: ["text"] }),
  data: message,
});
export type NewMessage = z.infer<typeof sendMessage.input>;

export const getConversations = endpoint({
  method: "GET",
  path: "/conversations",
  summary: "Your conversations, latest first",
  input: z.object({ cursor }),
  data: z.array(conversation),
});

export const getMessages = endpoint({
  method: "GET",
  path: "/conversations/:id/messages",
  summary: "A conversation's messages, newest first",
  input: byId.extend({ cursor }),
  data: z.array(message),
});

export const getMessagesWith = endpoint({
  ...getMessages,
  path: "/users/:id/messages",
  summary: "Your messages with a member, newest first. There may be none yet",
});

export const markRead = endpoint({
  method: "PUT",
  path: "/conversations/:id/read",
  summary: "Mark a conversation as read, up to and including one message",
  input: byId.extend({ messageId: recordId }),
  data: noData,
});

export const getInbox = endpoint({
  method: "GET",
  path: "/me/inbox",
  summary: "How many messages are unread, and when the latest was sent",
  input: noInput,
  data: inbox,
});

/** Socket.IO. A client gives its access token as `auth: { token }` or as a bearer header. */
export interface ServerEvents {
  "message:new": (message: Message) => void;
  "conversation:update": (update: ConversationState & { removedMessageId?: string }) => void;
}

export interface ClientEvents {
  /** Acknowledged with what `POST /messages` would answer. */
  "message:send": (message: NewMessage, acknowledge: (answer: unknown) => void) => void;
}
