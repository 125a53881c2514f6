import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { roundPosition, type Position } from "@wayflag/contract/geo";
import { reversePlace, searchPlaces, type Place, type PlaceLookup } from "@wayflag/contract/places";
import { currentApi } from "@/lib/space/current-space";

const TYPING_PAUSE_MS = 200;

function placeAtQuery(position: Position | undefined): UseQueryOptions<PlaceLookup> {
  return {
    queryKey: ["place-at", position],
    queryFn: position ? () => currentApi().call(reversePlace, position) : skipToken,
    staleTime: Infinity,
    meta: { fleeting: true },
  };
}

export function usePlaceAt(position: Position | undefined): UseQueryResult<PlaceLookup> {
  return useQuery(placeAtQuery(position));
}

/** The place of each position, once all of them are known. */
export function usePlacesAt(positions: (Position | undefined)[]): (Place | undefined)[] | null {
  const keyOf = (at: Position): string => `${at.lat} ${at.lng}`;
  const distinct = new Map(positions.flatMap((at) => (at ? [[keyOf(at), at]] : [])));
  const lookups = useQueries({ queries: [...distinct.values()].map(placeAtQuery) });
  if (!lookups.every(({ data }) => data)) return null;
  return positions.map((at) => at && lookups[[...distinct.keys()].indexOf(keyOf(at))]?.data?.place);
}

export function usePlaceSearch(
  typed: string,
  position: Position | undefined,
): UseQueryResult<Place[]> {
  // Ranking needs the position to about 10 km only.
  const near = position && roundPosition(position, 1);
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
