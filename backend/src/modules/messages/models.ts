import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/core/columns";
import { memberReference } from "@/modules/members/models";

/** The lower id is first, so that a pair has one row whoever writes first. */
export const conversations = pgTable(
  "conversations",
  {
    id: uuid().primaryKey().defaultRandom(),
    firstId: memberReference(),
    secondId: memberReference(),
    lastMessageAt: instant().notNull().defaultNow(),
  },
  (table) => [
    unique("conversations_pair").on(table.firstId, table.secondId),
    index("conversations_by_second").on(table.secondId),
  ],
);

const ofConversation = {
  conversationId: uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: "cascade" }),
};

/** One member's side of a conversation. */
export const participants = pgTable(
  "participants",
  {
    ...ofConversation,
    memberId: uuid().notNull(),
    peerId: uuid().notNull(),
    lastMessageAt: instant().notNull(),
    unreadCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    index("participants_by_member").on(table.memberId, table.lastMessageAt, table.conversationId),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    ...ofConversation,
    senderId: uuid().notNull(),
    recipientId: uuid().notNull(),
    text: text(),
    /** No foreign key: a card outlives its post, and then says so. */
    postId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [index("messages_by_conversation").on(table.conversationId, table.sentAt, table.id)],
);
