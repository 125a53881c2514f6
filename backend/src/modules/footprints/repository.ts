import { sql } from "drizzle-orm";
import { ALONE, given, givenViewer, rowQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { memberVisibleTo } from "@/modules/members/visibility";
import { posts } from "@/modules/posts/models";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { authorTallies } from "@/modules/posts/tallies/models";
import { postVisibleTo } from "@/modules/posts/visibility";

/** Lists of one length. For thousands of flags, a list for each would cost three times as much. */
interface FlagLists {
  placeIds: string[];
  posts: number[];
  privatePosts: number[];
  postIds: (string | null)[];
}

/** A flag names its only post if that is among this many of the newest. */
const NAMED_POSTS = sql.raw("300");

const authorId = given("authorId", "uuid");
const isFootprint = sql`${posts.authorId} = ${authorId} and ${posts.status} = 'published'`;

const unfinishedPosts = sql`(
  select count(*) from ${posts}
  where ${posts.authorId} = ${authorId} and ${posts.placeId} = ${authorTallies.placeId} and ${posts.status} <> 'published'
)`;

// It agrees with `postVisibleTo`, and reads only the newest posts.
const flags = sql`(
  select *, public_posts + private_posts as posts from (
    select place_id, public_posts,
      case when other_posts > 0 and author_id = ${givenViewer} then other_posts - ${unfinishedPosts} else 0 end as private_posts
    from ${authorTallies} where author_id = ${authorId} and ${memberVisibleTo(givenViewer, authorId)}
    order by place_id offset 0
  ) tallies left join (
    select distinct on (place_id) place_id, id as post_id from (
      select * from ${posts} where author_id = ${authorId} order by created_at desc limit (select ${NAMED_POSTS})
    ) posts
    where ${isFootprint} and ${postVisibleTo(givenViewer, authorId)} order by place_id
  ) named using (place_id)
  where public_posts + private_posts > 0 order by place_id
) flags`;

/** In the order of their ids, which keeps neighbours together and so compresses best. */
export const findFlags = rowQuery<{ authorId: string; viewerId: string }, FlagLists>(
  "flags",
  pack({
    placeIds: sql<string[]>`json_agg(place_id)`,
    posts: sql<number[]>`json_agg(posts)`,
    privatePosts: sql<number[]>`json_agg(private_posts)`,
    postIds: sql<(string | null)[]>`json_agg(case when posts = 1 then post_id end)`,
  }).from(sql`${flags} having count(*) > 0`),
  ALONE,
);

export const findPageAtFlags = postQuery<TimeCursor & { authorId: string; placeIds: string[] }>(
  "page_at_flags",
  isOnPageAt({
    placeIds: given("placeIds", "text[]"),
    where: sql`${isFootprint} and ${beforeCursor(posts)}`,
  }),
);
