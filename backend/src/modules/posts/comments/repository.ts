import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { perDatabase, type Queries } from "@/core/database";
import { given, givenViewer, rowQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { beforeCursor, newestPage, UNSEEN_LIMIT, type TimeCursor } from "@/core/paging";
import { bylineOf, type BylineRow } from "@/modules/members/repository";
import { blockedEitherWay, memberVisibleTo } from "@/modules/members/visibility";
import { comments, posts } from "../models";
import { isOpenToReaction } from "../repository";
import { postVisibleTo } from "../visibility";

type CommentRow = typeof comments.$inferSelect;

export interface ShownComment extends CommentRow {
  author: BylineRow;
}

interface UnderPost {
  postId: string;
  viewerId: string;
}

const shownComment = { ...getTableColumns(comments), author: bylineOf(comments.authorId) };
const isGivenPost = and(eq(posts.id, given("postId", "uuid")), postVisibleTo(givenViewer));
const isUnderIt = and(
  eq(comments.postId, posts.id),
  memberVisibleTo(givenViewer, comments.authorId),
);

export const findShownComment = rowQuery<
  UnderPost & { id: string },
  ShownComment & { commentCount: number }
>(
  "comment",
  pack({ ...shownComment, commentCount: posts.commentCount }).from(sql`
    ${posts} join ${comments} on ${isUnderIt}
    where ${isGivenPost} and ${comments.id} = ${given("id", "uuid")}`),
);

/**
 * Nothing if the viewer may not see the post. What a post's author can't see, and so can't
 * delete, shows under their post to no one.
 */
export const findCommentPage = rowQuery<UnderPost & TimeCursor, ShownComment[]>(
  "comment_page",
  pack(shownComment)
    .allFrom(
      sql`${comments} where ${isUnderIt} and ${beforeCursor(comments)}
        and ${comments.authorId} not in (${blockedEitherWay(posts.authorId)})
        order by ${newestPage(comments, UNSEEN_LIMIT)}`,
    )
    .from(sql`${posts} where ${isGivenPost}`),
);

export async function findComment(db: Queries, id: string): Promise<CommentRow | undefined> {
  const [row] = await db.select().from(comments).where(eq(comments.id, id));
  return row;
}

const countedComment = perDatabase((tx: Queries) =>
  tx
    .with(
      tx.$with("post", {}).as(sql`
        update ${posts} set comment_count = comment_count + 1 where ${isOpenToReaction} returning id`),
    )
    .insert(comments)
    // In the order of the table's columns.
    .select(
      sql`select ${sql.placeholder("id")}, id, ${sql.placeholder("memberId")}, ${sql.placeholder("text")}, now() from post`,
    )
    .prepare("add_comment"),
);

/** Counts it on its post too. False if the member may not see the post. */
export async function insertComment(
  tx: Queries,
  comment: Record<"id" | "postId" | "memberId" | "text", string>,
): Promise<boolean> {
  return (await countedComment(tx).execute(comment)).rowCount === 1;
}

/** False when it was already gone. */
export async function deleteCommentRow(tx: Queries, id: string): Promise<boolean> {
  const { rowCount } = await tx.delete(comments).where(eq(comments.id, id));
  return rowCount === 1;
}
