import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import type { Inbox } from "@wayflag/contract/messages";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { given, givenViewer, listQuery, rowQuery } from "@/core/hot-reads";
import { isoTime, pack } from "@/core/packing";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { bylineOf, type BylineRow } from "@/modules/members/repository";
import { memberVisibleTo } from "@/modules/members/visibility";
import { conversations, messages, participants } from "./models";

export type MessageRow = typeof messages.$inferSelect;
export type ParticipantRow = typeof participants.$inferSelect;

export interface ShownConversation extends ParticipantRow {
  peer: BylineRow;
  lastMessage: MessageRow;
}

const viewersSide = and(
  eq(participants.memberId, givenViewer),
  memberVisibleTo(givenViewer, participants.peerId),
);

function pairOf(one: string, other: string): Record<"firstId" | "secondId", string> {
  return one < other ? { firstId: one, secondId: other } : { firstId: other, secondId: one };
}

const [senderId, recipientId] = ["senderId", "recipientId"].map(
  (name) => sql`${sql.placeholder(name)}::uuid`,
);

const appended = perDatabase((tx: Queries) =>
  tx
    .with(
      tx.$with("opened", {}).as(sql`
        insert into ${conversations} (first_id, second_id)
        values (${sql.placeholder("firstId")}, ${sql.placeholder("secondId")})
        on conflict (first_id, second_id) do update
        set last_message_at = greatest(now(), conversations.last_message_at + interval '1 ms')
        returning id, last_message_at as sent_at`),
      tx.$with("sent", {}).as(sql`
        insert into ${messages} (id, conversation_id, sender_id, recipient_id, text, post_id, sent_at)
        select ${sql.placeholder("id")}, id, ${senderId}, ${recipientId},
          ${sql.placeholder("text")}, ${sql.placeholder("postId")}, sent_at
        from opened`),
    )
    .insert(participants)
    // In the order of the table's columns.
    .select(
      sql`select id, ${senderId}, ${recipientId}, sent_at, 0 from opened
        union all select id, ${recipientId}, ${senderId}, sent_at, 1 from opened`,
    )
    .onConflictDoUpdate({
      target: [participants.conversationId, participants.memberId],
      set: {
        lastMessageAt: sql`excluded.last_message_at`,
        unreadCount: sql`${participants.unreadCount} + excluded.unread_count`,
      },
    })
    .returning()
    .prepare("append_message"),
);

/**
 * Gives both sides as they then are. The conversation's row makes its messages take turns, and
 * each gets a later time than the last, so a cursor never steps over one.
 */
export function appendMessage(
  tx: Queries,
  message: Omit<typeof messages.$inferInsert, "conversationId" | "sentAt">,
): Promise<ParticipantRow[]> {
  const pair = pairOf(message.senderId, message.recipientId);
  return appended(tx).execute({ text: null, postId: null, ...message, ...pair });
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

const wholeMessage = pack(getTableColumns(messages));
const bySending = { createdAt: messages.sentAt, id: messages.id };

const messagePage = listQuery<TimeCursor & ReturnType<typeof pairOf>, MessageRow>(
  "message_page",
  wholeMessage
    .allFrom(
      sql`${messages} where ${messages.conversationId} = ${conversations.id} and ${beforeCursor(bySending)}
        order by ${newestPage(bySending, UNSEEN_LIMIT)}`,
    )
    .from(
      sql`${conversations} where first_id = ${given("firstId", "uuid")} and second_id = ${given("secondId", "uuid")}`,
    ),
);

export function findMessagePage(
  db: Database,
  between: [string, string],
  cursor: TimeCursor,
): Promise<MessageRow[]> {
  return messagePage(db, { ...pairOf(...between), ...cursor });
}

const byLastMessage = { createdAt: participants.lastMessageAt, id: participants.conversationId };

export const findConversationPage = listQuery<TimeCursor & { viewerId: string }, ShownConversation>(
  "conversation_page",
  pack({
    ...getTableColumns(participants),
    peer: bylineOf(participants.peerId),
    lastMessage: wholeMessage.from(sql`
      ${messages} where ${messages.conversationId} = ${participants.conversationId}
      order by ${messages.sentAt} desc limit 1`),
  }).allFrom(sql`
    ${participants} where ${viewersSide} and ${beforeCursor(byLastMessage)}
      and exists (select from ${messages} where ${messages.conversationId} = ${participants.conversationId})
    order by ${newestPage(byLastMessage, UNSEEN_LIMIT)}`),
);

export const findInbox = rowQuery<{ viewerId: string }, Inbox>(
  "inbox",
  pack({
    unreadCount: sql<number>`sum(${participants.unreadCount})`,
    lastMessageAt: sql<string>`max(${isoTime(participants.lastMessageAt)})`,
  }).from(sql`${participants} where ${viewersSide} having count(*) > 0`),
);
