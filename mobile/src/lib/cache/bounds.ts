import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { firstPages, isPaged } from "./pages";

const MOST_QUERIES = 150;
const MOST_PAGES = 3;
/** Browsers give a site about five million characters of local storage. */
const MOST_CHARACTERS = 1_500_000;

/** Writes the cache within its bounds. Queries marked `meta.home` come first, then the newest. */
export function serializeBounded(client: PersistedClient): string {
  const ranked = [...client.clientState.queries].sort(
    (a, b) =>
      Number(b.meta?.home ?? 0) - Number(a.meta?.home ?? 0) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = MOST_CHARACTERS;
  const queries = ranked.slice(0, MOST_QUERIES).flatMap((query) => {
    const { data } = query.state;
    // A failed refresh leaves good data behind, and that is what reopens.
    const state = {
      ...query.state,
      data: isPaged(data) ? firstPages(data, MOST_PAGES) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
    };
    const size = JSON.stringify(state).length;
    if (size > room) return [];
    room -= size;
    return { ...query, state };
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
