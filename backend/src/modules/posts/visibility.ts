import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { memberVisibleTo, type ViewerId } from "@/modules/members/visibility";
import { posts } from "./models";

/** Literals, not parameters, so that a prepared query can use the feed's partial index. */
export const postIsPublic: SQL = sql`(${posts.visibility} = 'public' and ${posts.status} = 'published')`;

/** Who may see a post. Every read of posts uses this. One that names its author judges them only once. */
export function postVisibleTo(viewerId: ViewerId, authorId: SQLWrapper = posts.authorId): SQL {
  // Without `is true`, the planner may read the whole of the feed's index to settle the `or`.
  return sql`((${postIsPublic} or ${posts.authorId} = ${viewerId}::uuid) is true and ${memberVisibleTo(viewerId, authorId)})`;
}
