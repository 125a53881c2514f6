import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getFootprints, getPostsAtFlags, type Footprints } from "@wayflag/contract/footprints";
import type { Post } from "@wayflag/contract/posts";
import { FROM_POSTS } from "@/features/posts/lib/cache";
import { usePostList } from "@/features/posts/queries";
import type { Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";

/** A tab stays mounted, so it says when it is in view: coming back then refreshes stale flags. */
export function useFootprints(inView = true): UseQueryResult<Footprints> {
  return useQuery({
    queryKey: [...FROM_POSTS, "footprints"],
    queryFn: () => currentApi().call(getFootprints, {}),
    enabled: inView,
    meta: { home: true },
  });
}

export function usePostsAtFlags(placeIds: string): Paged<Post> {
  return usePostList({
    queryKey: ["at-flags", placeIds],
    fetchPage: (cursor) => currentApi().callPage(getPostsAtFlags, { placeIds, cursor }),
  });
}
