import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { getComments, type Comment } from "@wayflag/contract/comments";
import { getMemberPosts, getPost, type Post } from "@wayflag/contract/posts";
import { isGone } from "@/lib/api/failures";
import type { ListPage } from "@/lib/cache/pages";
import { usePaged, type Paged, type PagedOptions } from "@/lib/cache/use-paged";
import { ENTRIES, type Entry } from "@/lib/outbox/errand";
import { currentApi } from "@/lib/space/current-space";
import { useCollection, useMember, useQueued } from "@/lib/space/hooks";
import { removeComment, sendComment } from "./errands";
import { commentsKey, findListedPost, POST_LISTS, postKey } from "./lib/cache";
import { withUnsent } from "./lib/with-unsent";

/** A paged list of posts that follows the member's likes, edits and deletions at once. */
export function usePostList<Page extends ListPage<Post>>({
  queryKey,
  ...options
}: PagedOptions<Page>): Paged<Post, Page> {
  const list = usePaged({ ...options, queryKey: [...POST_LISTS, ...queryKey] });
  const outbox = useCollection(ENTRIES).items;
  const items = useMemo(() => {
    const entries = [...outbox.values()];
    return list.items.flatMap((post) => withUnsent(post, entries) ?? []);
  }, [list.items, outbox]);
  return { ...list, items };
}

export function useMemberPosts(id: string): Paged<Post> {
  const { account } = useMember();
  return usePostList({
    queryKey: ["member", id],
    fetchPage: (cursor) => currentApi().callPage(getMemberPosts, { id, cursor }),
    meta: { home: id === account.id },
  });
}

export function postQuery(id: string): { queryKey: QueryKey; queryFn: () => Promise<Post> } {
  return { queryKey: postKey(id), queryFn: () => currentApi().call(getPost, { id }) };
}

/** Starts from a list's copy, so that a post opens at once and offline. */
export function usePost(id: string): { query: UseQueryResult<Post>; post: Post | null } {
  const cache = useQueryClient();
  const query = useQuery({
    ...postQuery(id),
    initialData: () => findListedPost(cache, id),
    staleTime: 0,
  });
  const outbox = useCollection(ENTRIES).items;
  return {
    query,
    post: query.data && !isGone(query.error) ? withUnsent(query.data, [...outbox.values()]) : null,
  };
}

export interface ShownComment extends Comment {
  /** Present until the server has it. */
  unsent?: Entry;
}

export function useComments(postId: string): Paged<ShownComment> {
  const { account } = useMember();
  const list = usePaged({
    queryKey: commentsKey(postId),
    fetchPage: (cursor) => currentApi().callPage(getComments, { postId, cursor }),
    staleTime: 0,
  });
  const unsent = useQueued(sendComment)
    .filter(({ payload }) => payload.postId === postId)
    .map((entry) => ({
      ...entry.payload,
      author: account,
      createdAt: new Date(entry.queuedAt).toISOString(),
      unsent: entry,
    }))
    .reverse();
  const replaced = new Set(
    [...unsent, ...useQueued(removeComment).map(({ payload }) => payload)].map(({ id }) => id),
  );
  return { ...list, items: [...unsent, ...list.items.filter(({ id }) => !replaced.has(id))] };
}
