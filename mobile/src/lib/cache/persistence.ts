import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { isGone } from "@/lib/api/failures";
import { keyValueStore } from "@/lib/device/key-value";
import { serializeBounded } from "./bounds";
import { queryClient } from "./query-client";

const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

const store = keyValueStore("cache");

/** Restores one account's cache and keeps it saved. A query opts out with `meta.fleeting`. */
export function keepCacheFor(owner: string): () => void {
  let keeping = true;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: owner,
      // Saves are throttled, and a late one must not bring back a signed-out member's cache.
      storage: { ...store, setItem: (key, value) => keeping && store.setItem(key, value) },
      serialize: serializeBounded,
    }),
    maxAge: KEPT_FOR_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isGone(state.error) && !meta?.fleeting,
    },
  });
  // Whoever reloads the page expects news, however fresh the saved copy is.
  void restored.then(() => queryClient.invalidateQueries({}, { cancelRefetch: false }));
  return () => {
    keeping = false;
    unsubscribe();
  };
}

export function forgetCacheOf(owner: string): void {
  store.removeItem(owner);
}
