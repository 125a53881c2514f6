import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { getFootprints, getPostsAtFlags, type Footprints } from "@wayflag/contract/footprints";
import type { Post } from "@wayflag/contract/posts";
import { FROM_POSTS } from "@/features/posts/lib/cache";
import { usePostList } from "@/features/posts/queries";
import { queryClient } from "@/lib/cache/query-client";
import type { Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";

const FOOTPRINTS = [...FROM_POSTS, "footprints"];

function refreshIfStale(): void {
  void queryClient.refetchQueries({ queryKey: FOOTPRINTS, stale: true }, { cancelRefetch: false });
}

export function useFootprints(): UseQueryResult<Footprints> {
  // A tab stays mounted, so coming back to it would otherwise refresh nothing.
  useFocusEffect(refreshIfStale);
  return useQuery({
    queryKey: FOOTPRINTS,
    queryFn: () => currentApi().call(getFootprints, {}),
    meta: { home: true },
  });
}

export function usePostsAtFlags(placeIds: string): Paged<Post> {
  return usePostList({
    queryKey: ["at-flags", placeIds],
    fetchPage: (cursor) => currentApi().callPage(getPostsAtFlags, { placeIds, cursor }),
  });
}
