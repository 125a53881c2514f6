import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import type { Position } from "@wayflag/contract/geo";
import { reversePlace, searchPlaces, type Place, type PlaceLookup } from "@wayflag/contract/places";
import { currentApi } from "@/lib/space/current-space";

const TYPING_PAUSE_MS = 200;

export function usePlaceAt(position: Position | undefined): UseQueryResult<PlaceLookup> {
  return useQuery({
    queryKey: ["place-at", position],
    queryFn: position ? () => currentApi().call(reversePlace, position) : skipToken,
    staleTime: Infinity,
    meta: { fleeting: true },
  });
}

export function usePlaceSearch(typed: string, near: Position | undefined): UseQueryResult<Place[]> {
  const [q, setQuery] = useState("");
  const settle = useMemo(() => debounce(setQuery, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(typed.trim());
    return () => settle.cancel();
  }, [settle, typed]);

  return useQuery({
    queryKey: ["place-search", q, near],
    queryFn: q ? () => currentApi().call(searchPlaces, { q, ...near }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { fleeting: true },
  });
}
