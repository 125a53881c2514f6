import { and, eq, getTableColumns, gt, max, sql } from "drizzle-orm";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { members } from "@/modules/members/models";
import { bylineColumns, type BylineRow } from "@/modules/members/repository";
import { memberVisibleTo } from "@/modules/members/visibility";
import { conversations, messages, participants } from "./models";

export type MessageRow = typeof messages.$inferSelect;
export type ParticipantRow = typeof participants.$inferSelect;

export interface ShownConversation extends ParticipantRow {
  peer: BylineRow;
  lastMessage: MessageRow;
}

const viewerId = sql.placeholder("viewerId");
const viewersSide = and(
  eq(participants.memberId, viewerId),
  memberVisibleTo(viewerId, participants.peerId),
);

function pairOf(one: string, other: string): Record<"firstId" | "secondId", string> {
  return one < other ? { firstId: one, secondId: other } : { firstId: other, secondId: one };
}

/**
 * Gives both sides as they then are. The conversation's row makes its messages take turns, and
 * each gets a later time than the last, so a cursor never steps over one.
 */
export async function appendMessage(
  tx: Queries,
  message: Omit<typeof messages.$inferInsert, "conversationId" | "sentAt">,
): Promise<ParticipantRow[]> {
  const { senderId, recipientId } = message;
  const opened = await tx
    .insert(conversations)
    .values(pairOf(senderId, recipientId))
    .onConflictDoUpdate({
      target: [conversations.firstId, conversations.secondId],
      set: {
        lastMessageAt: sql`greatest(now(), ${conversations.lastMessageAt} + interval '1 ms')`,
      },
    })
    .returning({ conversationId: conversations.id, lastMessageAt: conversations.lastMessageAt });
  const [conversation] = opened;
  if (!conversation) throw new Error("The upsert gave no conversation");

  const { conversationId, lastMessageAt } = conversation;
  await tx.insert(messages).values({ ...message, conversationId, sentAt: lastMessageAt });
  return tx
    .insert(participants)
    .values([
      { ...conversation, memberId: senderId, peerId: recipientId, unreadCount: 0 },
      { ...conversation, memberId: recipientId, peerId: senderId, unreadCount: 1 },
    ])
    .onConflictDoUpdate({
      target: [participants.conversationId, participants.memberId],
      set: { lastMessageAt, unreadCount: sql`${participants.unreadCount} + excluded.unread_count` },
    })
    .returning();
}

export async function findMessage(db: Queries, id: string): Promise<MessageRow | undefined> {
  const [row] = await db.select().from(messages).where(eq(messages.id, id));
  return row;
}

/** Holds the conversation, and counts what the member has received in it since this message. */
export async function countReceivedAfter(
  tx: Queries,
  { conversationId, sentAt }: MessageRow,
  memberId: string,
): Promise<number> {
  await tx
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for("no key update");
  return tx.$count(
    messages,
    and(
      eq(messages.conversationId, conversationId),
      eq(messages.recipientId, memberId),
      gt(messages.sentAt, sentAt),
    ),
  );
}

export function findParticipants(db: Queries, conversationId: string): Promise<ParticipantRow[]> {
  return db.select().from(participants).where(eq(participants.conversationId, conversationId));
}

/** Lowers the unread count by `most` at most, and never below `floor`. Gives the side if it changed. */
export function lowerUnread(
  tx: Queries,
  { conversationId, memberId }: Pick<ParticipantRow, "conversationId" | "memberId">,
  { floor, most }: { floor: number; most?: number },
): Promise<ParticipantRow[]> {
  return tx
    .update(participants)
    .set({
      unreadCount: most ? sql`greatest(${floor}, ${participants.unreadCount} - ${most})` : floor,
    })
    .where(
      and(
        eq(participants.conversationId, conversationId),
        eq(participants.memberId, memberId),
        gt(participants.unreadCount, floor),
      ),
    )
    .returning();
}

export async function deleteMessageRow(tx: Queries, id: string): Promise<MessageRow | undefined> {
  const [row] = await tx.delete(messages).where(eq(messages.id, id)).returning();
  return row;
}

const conversationOfPair = perDatabase((db) =>
  db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.firstId, sql.placeholder("firstId")),
        eq(conversations.secondId, sql.placeholder("secondId")),
      ),
    )
    .prepare("conversation_of_pair"),
);

const messagePage = perDatabase((db) => {
  const order = { createdAt: messages.sentAt, id: messages.id };
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, sql.placeholder("id")), beforeCursor(order)))
    .orderBy(newestPage(order, UNSEEN_LIMIT))
    .prepare("message_page");
});

export async function findMessagePage(
  db: Database,
  between: [string, string],
  cursor: TimeCursor,
): Promise<MessageRow[]> {
  const [conversation] = await conversationOfPair(db).execute(pairOf(...between));
  return conversation ? messagePage(db).execute({ ...conversation, ...cursor }) : [];
}

const conversationPage = perDatabase((db) => {
  const order = { createdAt: participants.lastMessageAt, id: participants.conversationId };
  const latestId = sql`(
    select latest.id from messages latest
    where latest.conversation_id = ${participants.conversationId}
    order by latest.sent_at desc limit 1
  )`;
  return db
    .select({ ...getTableColumns(participants), peer: bylineColumns, lastMessage: messages })
    .from(participants)
    .innerJoin(members, eq(members.id, participants.peerId))
    .innerJoin(messages, eq(messages.id, latestId))
    .where(and(viewersSide, beforeCursor(order)))
    .orderBy(newestPage(order, UNSEEN_LIMIT))
    .prepare("conversation_page");
});

export function findConversationPage(
  db: Database,
  values: TimeCursor & { viewerId: string },
): Promise<ShownConversation[]> {
  return conversationPage(db).execute(values);
}

const inboxTotals = perDatabase((db) =>
  db
    .select({
      unreadCount: sql<number>`coalesce(sum(${participants.unreadCount}), 0)::int`,
      lastMessageAt: max(participants.lastMessageAt),
    })
    .from(participants)
    .where(viewersSide)
    .prepare("inbox_totals"),
);

export async function findInboxTotals(
  db: Database,
  values: { viewerId: string },
): Promise<{ unreadCount: number; lastMessageAt: Date | null }> {
  const [totals = { unreadCount: 0, lastMessageAt: null }] = await inboxTotals(db).execute(values);
  return totals;
}
