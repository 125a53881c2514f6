import { sql, type SQL } from "drizzle-orm";
import { perDatabase, type Database } from "@/core/database";
import { likes, posts } from "../models";
import { isOpenToReaction } from "../repository";

/** Gives nothing if the member may not see the post. */
type LikeChange = (
  db: Database,
  values: { postId: string; memberId: string },
) => Promise<{ likeCount: number; isChanged: boolean } | undefined>;

const memberId = sql.placeholder("memberId");

/** One statement, so that a post which everyone likes at once is locked for no round trip. */
function likeChange(name: string, change: SQL): LikeChange {
  const statement = perDatabase((db) =>
    db
      .with(
        db
          .$with("post", {})
          .as(sql`select id, like_count from ${posts} where ${isOpenToReaction} for no key update`),
        db.$with("changed", {}).as(change),
        db.$with("counted", {}).as(sql`
          update ${posts} set like_count = post.like_count + step
          from post, changed where posts.id = post.id`),
      )
      .select({
        likeCount: sql<number>`like_count + coalesce(step, 0)`,
        isChanged: sql<boolean>`step is not null`,
      })
      .from(sql`post left join changed on true`)
      .prepare(name),
  );
  return async (db, values) => (await statement(db).execute(values))[0];
}

export const insertLike = likeChange(
  "like",
  sql`insert into ${likes} (post_id, member_id) select id, ${memberId} from post
    on conflict do nothing returning 1 as step`,
);

const deleteSeenLike = likeChange(
  "unlike",
  sql`delete from ${likes} using post where post_id = post.id and member_id = ${memberId}
    returning -1 as step`,
);

/** A statement doesn't see a like that came while it waited for the post. The next one does. */
export const deleteLike: LikeChange = async (db, values) => {
  const outcome = await deleteSeenLike(db, values);
  return outcome?.isChanged === false ? deleteSeenLike(db, values) : outcome;
};
