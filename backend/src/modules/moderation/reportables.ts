import { and, eq, or } from "drizzle-orm";
import type { ReportKind } from "@wayflag/contract/moderation";
import type { Context } from "@/core/context";
import type { Database, Queries } from "@/core/database";
import { findVisibleMember } from "@/modules/members/repository";
import { writeProfile } from "@/modules/members/service";
import { findMessage } from "@/modules/messages/repository";
import { removeMessage } from "@/modules/messages/writing";
import { findComment } from "@/modules/posts/comments/repository";
import { removeComment } from "@/modules/posts/comments/service";
import { removePost } from "@/modules/posts/editing";
import { posts } from "@/modules/posts/models";
import { findPost, type PostRow } from "@/modules/posts/repository";
import { findBlocks } from "@/modules/travelogues/blocks/repository";
import { travelogues } from "@/modules/travelogues/models";
import { travelogueOpenedBy, travelogueVisibleTo } from "@/modules/travelogues/visibility";
import { removeTravelogue } from "@/modules/travelogues/writing";
import type { ReportRow } from "./repository";

type Evidence = Pick<ReportRow, "authorId" | "text" | "mediaIds">;

interface Sighting {
  id: string;
  viewerId: string;
  linkToken?: string;
}

export type AfterCommit = (context: Context) => void;

interface Reportable {
  /** What the viewer sees of the thing, or nothing if they can't see it. */
  witness(db: Database, sighting: Sighting): Promise<Evidence | undefined>;
  /** Does nothing if the thing has gone already. */
  remove(tx: Queries, thing: { id: string; authorId: string }): Promise<AfterCommit | void>;
}

const paragraphs = (...texts: (string | null | undefined)[]): string =>
  texts.filter(Boolean).join("\n\n");

async function lockPost(tx: Queries, id: string): Promise<PostRow | undefined> {
  const [row] = await tx.select().from(posts).where(eq(posts.id, id)).for("no key update");
  return row;
}

const post: Reportable = {
  async witness(db, sighting) {
    const [row] = await findPost(db, sighting);
    return (
      row && { authorId: row.author.id, text: row.caption, mediaIds: row.media.map(({ id }) => id) }
    );
  },
  async remove(tx, { id }) {
    const row = await lockPost(tx, id);
    if (row) await removePost(tx, row);
  },
};

const comment: Reportable = {
  async witness(db, { id, viewerId }) {
    const row = await findComment(db, id);
    const isShown =
      row &&
      (await post.witness(db, { id: row.postId, viewerId })) &&
      (await findVisibleMember(db, row.authorId, viewerId));
    return isShown && { authorId: row.authorId, text: row.text, mediaIds: [] };
  },
  async remove(tx, { id }) {
    const row = await findComment(tx, id);
    const itsPost = row && (await lockPost(tx, row.postId));
    if (itsPost) await removeComment(tx, itsPost, id);
  },
};

const message: Reportable = {
  // A block doesn't matter here: a sender can't escape a report by blocking its recipient.
  async witness(db, { id, viewerId }) {
    const row = await findMessage(db, id);
    if (row?.recipientId !== viewerId) return undefined;
    const card = row.postId ? await post.witness(db, { id: row.postId, viewerId }) : undefined;
    return {
      authorId: row.senderId,
      text: paragraphs(row.text, card && `Sent a post: ${card.text}`),
      mediaIds: card?.mediaIds ?? [],
    };
  },
  remove: (tx, { id }) => removeMessage(tx, id),
};

const travelogue: Reportable = {
  async witness(db, { id, viewerId, linkToken }) {
    const byLink = linkToken ? travelogueOpenedBy(linkToken) : undefined;
    const [row] = await db
      .select()
      .from(travelogues)
      .where(and(eq(travelogues.id, id), or(travelogueVisibleTo(viewerId), byLink)));
    if (!row) return undefined;
    const blocks = await findBlocks(db, { id, viewerId: null });
    return {
      authorId: row.authorId,
      text: paragraphs(row.title, ...blocks.map(({ text }) => text)),
      mediaIds: blocks.flatMap(({ photo }) => photo?.item.id ?? []),
    };
  },
  remove: removeTravelogue,
};

const member: Reportable = {
  async witness(db, { id, viewerId }) {
    const row = await findVisibleMember(db, id, viewerId);
    return row && { authorId: id, text: paragraphs(row.displayName, row.bio), mediaIds: [] };
  },
  async remove(tx, { id }) {
    await writeProfile(tx, id, { displayName: null, bio: "", avatarKey: null });
  },
};

export const REPORTABLES: Record<ReportKind, Reportable> = {
  post,
  comment,
  message,
  travelogue,
  member,
};
