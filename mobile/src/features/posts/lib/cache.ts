import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { notFound } from "@wayflag/contract/errors";
import type { Post } from "@wayflag/contract/posts";
import { changeLists, reload, type Pages } from "@/lib/cache/pages";

/** Every paged list of posts has a key that starts with this, so that a change reaches them all. */
export const POST_LISTS = ["post-lists"];

/** The same for whatever else is worked out from posts: footprints, counts, cards. */
export const FROM_POSTS = ["from-posts"];

export const postKey = (id: string): QueryKey => ["post", id];
export const commentsKey = (postId: string): QueryKey => ["comments", postId];

export function findListedPost(cache: QueryClient, id: string): Post | undefined {
  return cache
    .getQueriesData<Pages<Post>>({ queryKey: POST_LISTS })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.data)
    .find((post) => post.id === id);
}

/** An answer that is already on its way may predate a change, and would undo it on arrival. */
function restartLoads(cache: QueryClient, ...queryKeys: QueryKey[]): void {
  const loading = queryKeys.flatMap((queryKey) =>
    cache.getQueryCache().findAll({ queryKey, fetchStatus: "fetching" }),
  );
  for (const { queryKey } of loading) void reload(cache, queryKey);
}

export function changeCachedPost(cache: QueryClient, id: string, changes: Partial<Post>): void {
  cache.setQueryData<Post>(postKey(id), (post) => post && { ...post, ...changes });
  changeLists<Post>(cache, POST_LISTS, (posts) =>
    posts.map((post) => (post.id === id ? { ...post, ...changes } : post)),
  );
  restartLoads(cache, postKey(id), commentsKey(id), POST_LISTS);
}

/** After a change that can move a post into or out of lists. */
export function reloadWhatShowsPosts(cache: QueryClient): void {
  void reload(cache, POST_LISTS);
  void reload(cache, FROM_POSTS);
}

export function dropCachedPost(cache: QueryClient, id: string): void {
  changeLists<Post>(cache, POST_LISTS, (posts) => posts.filter((post) => post.id !== id));
  restartLoads(cache, POST_LISTS);
  cache
    .getQueryCache()
    .find({ queryKey: postKey(id) })
    ?.setState({ status: "error", error: notFound("post") });
  void reload(cache, FROM_POSTS);
}
