import { sql, type SQL } from "drizzle-orm";
import { givenViewer } from "@/core/hot-reads";
import { UNSEEN_LIMIT } from "@/core/paging";
import { posts } from "./models";
import { postVisibleTo } from "./visibility";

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
  // Within one statement a row's address is as good as its id, and needs no index.
  return sql`${posts}.ctid = any (array(
    select address from unnest(${placeIds}) with ordinality as turns (place, turn), lateral (
      select ctid as address, id, created_at from ${posts}
      where place_id = place and ${where} and (${postVisibleTo(givenViewer)}) is true
      order by ${newestFirst} ${UNSEEN_LIMIT}
    ) newest
    order by ${firstBy && sql`${firstBy},`} ${newestFirst} ${UNSEEN_LIMIT}
  ))`;
}
