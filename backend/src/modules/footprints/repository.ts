import { sql } from "drizzle-orm";
import { listQuery, pack } from "@/core/packing";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { given } from "@/core/placeholders";
import { posts } from "@/modules/posts/models";
import { isOnPageAt } from "@/modules/posts/newest-posts";
import { postQuery } from "@/modules/posts/repository";
import { postIsPublic, postVisibleTo } from "@/modules/posts/visibility";

interface FlagRow {
  placeId: string;
  posts: number;
  privatePosts: number;
  postId: string | null;
}

const MOST_POST_IDS = 300;

const authorId = given("authorId", "uuid");
const isFootprint = sql`${posts.authorId} = ${authorId} and ${posts.status} = 'published'`;

const tally = sql`(
  select place_id, count(*) as posts, count(*) filter (where not ${postIsPublic}) as private_posts,
    case when count(*) = 1 then (array_agg(id))[1] end as only_post,
    row_number() over (order by case when count(*) = 1 then max(created_at) end desc nulls last) as recency
  from ${posts}
  where ${isFootprint} and place_id is not null and ${postVisibleTo(sql.placeholder("viewerId"), authorId)}
  group by place_id
) tally`;

/** In the order of their ids, which keeps neighbours together and so compresses best. */
export const findFlags = listQuery<{ authorId: string; viewerId: string }, FlagRow>(
  "flags",
  pack({
    placeId: sql<string>`place_id`,
    posts: sql<number>`posts`,
    privatePosts: sql<number>`private_posts`,
    postId: sql<string | null>`case when recency <= ${MOST_POST_IDS} then only_post end`,
  }).allFrom(sql`${tally} order by place_id`),
);

export const findPageAtFlags = postQuery<TimeCursor & { authorId: string; placeIds: string[] }>(
  "page_at_flags",
  isOnPageAt({
    placeIds: given("placeIds", "text[]"),
    where: sql`${isFootprint} and ${beforeCursor(posts)}`,
  }),
);
