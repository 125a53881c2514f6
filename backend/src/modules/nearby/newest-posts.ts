import { sql, type SQL } from "drizzle-orm";
import { PAGE_FETCH_SIZE } from "@/core/paging";
import { posts } from "@/modules/posts/models";
import { postVisibleTo } from "@/modules/posts/visibility";

/**
 * The average place has less than a page of posts, so a limit that the planner can read makes it
 * fetch and sort them all, in Paris too. One that it can't read makes it walk the index and stop.
 */
const onePage = sql.raw(`limit (select ${PAGE_FETCH_SIZE})`);

interface Selection {
  /** An array of places' ids. The other two may refer to each `place` and its `turn` in the array. */
  placeIds: SQL;
  where: SQL;
  /** Goes before time in the order of the page. */
  firstBy?: SQL;
}

/** A condition for `postQuery`: the post is on one page of the visible posts at several places. */
export function isOnPageAt({ placeIds, where, firstBy }: Selection): SQL {
  const newestFirst = sql`created_at desc, id desc`;
  return sql`${posts.id} = any (array(
    select id from unnest(${placeIds}) with ordinality as turns (place, turn), lateral (
      select id, created_at from ${posts}
      where place_id = place and ${where} and (${postVisibleTo(sql.placeholder("viewerId"))}) is true
      order by ${newestFirst} ${onePage}
    ) newest
    order by ${firstBy && sql`${firstBy},`} ${newestFirst} ${onePage}
  ))`;
}
