import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Paged } from "@/lib/cache/use-paged";
import type { LibraryAccess, LibraryAsset, MediaKinds, PhoneLibrary } from "./lib/types";

const PAGE_SIZE = 120;

/** The library is on the device, so it needs no connection and no saved copy. */
const ON_DEVICE = { networkMode: "always", gcTime: 0, meta: { fleeting: true } } as const;

export function useLibraryAccess(library: PhoneLibrary): LibraryAccess | undefined {
  // Android's permission dialog takes the focus, so asking again on focus would never end.
  return useQuery({
    ...ON_DEVICE,
    queryKey: ["library-access"],
    queryFn: () => library.requestAccess(),
    staleTime: "static",
  }).data;
}

export function useLibraryAssets(
  library: PhoneLibrary,
  enabled: boolean,
  kinds: MediaKinds = "photos",
): Paged<LibraryAsset, LibraryAsset[]> {
  const query = useInfiniteQuery({
    ...ON_DEVICE,
    enabled,
    queryKey: ["library", kinds],
    queryFn: ({ pageParam }) => library.list(pageParam, PAGE_SIZE, kinds),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
  });
  const { refetch } = query;
  useEffect(
    () => (enabled ? library.watch(() => void refetch()) : undefined),
    [enabled, library, refetch],
  );
  return {
    query,
    items: query.data?.pages.flat() ?? [],
    refresh: async () => void (await refetch()),
  };
}
