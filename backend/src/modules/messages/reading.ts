import { notFound } from "@wayflag/contract/errors";
import type { Conversation, Inbox, Message } from "@wayflag/contract/messages";
import type { Caller, Context, Viewer } from "@/core/context";
import { pageOf, timeCursor, type Page } from "@/core/paging";
import { findVisibleMember } from "@/modules/members/repository";
import { findConversationPage, findInbox, findMessagePage, findParticipants } from "./repository";
import { conversationView, messageView } from "./views";

export async function readConversations(
  { db }: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<Conversation[]>> {
  const rows = await findConversationPage(db, { viewerId: viewer.memberId, ...timeCursor(cursor) });
  return pageOf(rows, (row) => [row.lastMessageAt.getTime(), row.conversationId]).with((shown) =>
    shown.map((row) => conversationView(row, origin)),
  );
}

/** Names a conversation by its id, or by the other member. */
type Address = { conversationId: string } | { peerId: string };

/** The other member's id, if the viewer is in the conversation and may see them. */
export async function requirePeer(
  { db }: Context,
  address: Address,
  { memberId }: Viewer,
): Promise<string> {
  const side =
    "peerId" in address
      ? address
      : (await findParticipants(db, address.conversationId)).find(
          (row) => row.memberId === memberId,
        );
  if (!side || !(await findVisibleMember(db, side.peerId, memberId)))
    throw notFound("conversation");
  return side.peerId;
}

export async function readMessages(
  context: Context,
  { cursor, ...address }: Address & { cursor?: string },
  viewer: Viewer,
): Promise<Page<Message[]>> {
  const peerId = await requirePeer(context, address, viewer);
  const rows = await findMessagePage(context.db, [viewer.memberId, peerId], timeCursor(cursor));
  return pageOf(rows, (row) => [row.sentAt.getTime(), row.id]).with((shown) =>
    shown.map(messageView),
  );
}

export async function readInbox({ db }: Context, { memberId }: Viewer): Promise<Inbox> {
  return (await findInbox(db, { viewerId: memberId })) ?? { unreadCount: 0, lastMessageAt: null };
}
