import { getFeed, type Post } from "@wayflag/contract/posts";
import { usePostList } from "@/features/posts/queries";
import type { Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";

export function useFeed(): Paged<Post> {
  return usePostList({
    queryKey: ["feed"],
    fetchPage: (cursor) => currentApi().callPage(getFeed, { cursor }),
    meta: { home: true },
  });
}
