import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { members } from "@/modules/members/models";
import { bylineColumns, type BylineRow } from "@/modules/members/repository";
import { blockedEitherWay, memberVisibleTo } from "@/modules/members/visibility";
import { comments } from "../models";

type CommentRow = typeof comments.$inferSelect;

export interface ShownComment extends CommentRow {
  author: BylineRow;
}

function commentQuery<Values extends object>(
  name: string,
  condition: SQL,
): (
  db: Database,
  values: Values & { postId: string; viewerId: string },
) => Promise<ShownComment[]> {
  const statement = perDatabase((db) =>
    db
      .select({ ...getTableColumns(comments), author: bylineColumns })
      .from(comments)
      .innerJoin(members, eq(members.id, comments.authorId))
      .where(
        and(
          eq(comments.postId, sql.placeholder("postId")),
          memberVisibleTo(sql.placeholder("viewerId"), comments.authorId),
          condition,
        ),
      )
      .orderBy(newestPage(comments, UNSEEN_LIMIT))
      .prepare(name),
  );
  return (db, values) => statement(db).execute(values);
}

export const findShownComment = commentQuery<{ id: string }>(
  "comment",
  eq(comments.id, sql.placeholder("id")),
);

/** What a post's author can't see, and so can't delete, shows under their post to no one. */
export const findCommentPage = commentQuery<TimeCursor & { postAuthorId: string }>(
  "comment_page",
  sql`${beforeCursor(comments)}
    and ${comments.authorId} not in (${blockedEitherWay(sql.placeholder("postAuthorId"))})`,
);

export async function findComment(db: Queries, id: string): Promise<CommentRow | undefined> {
  const [row] = await db.select().from(comments).where(eq(comments.id, id));
  return row;
}

export async function insertComment(
  tx: Queries,
  comment: typeof comments.$inferInsert,
): Promise<void> {
  await tx.insert(comments).values(comment);
}

/** False when it was already gone. */
export async function deleteCommentRow(tx: Queries, id: string): Promise<boolean> {
  const { rowCount } = await tx.delete(comments).where(eq(comments.id, id));
  return rowCount === 1;
}
