import { sql } from "drizzle-orm";
import type { Queries } from "@/core/database";

/** Takes the likes and comments of a member who is being deleted out of every post's counts. */
export async function uncountReactions(tx: Queries, memberId: string): Promise<void> {
  const reactions = sql`
    select post_id, sum(likes) as likes, sum(comments) as comments from (
      select post_id, 1 as likes, 0 as comments from likes where member_id = ${memberId}
      union all
      select post_id, 0, 1 from comments where author_id = ${memberId}
    ) each_one group by post_id`;
  // Locked first, so that the counting sees what others have just removed; and in order, with
  // their own, so that two members who leave together can't deadlock.
  await tx.execute(sql`
    select from posts where id in (
      select post_id from (${reactions}) theirs
      union select id from posts where author_id = ${memberId}
    )
    order by id for no key update`);
  await tx.execute(sql`
    update posts
    set like_count = like_count - theirs.likes, comment_count = comment_count - theirs.comments
    from (${reactions}) theirs where posts.id = theirs.post_id`);
}
