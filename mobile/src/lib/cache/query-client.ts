import { QueryCache, QueryClient } from "@tanstack/react-query";
import { explain, isFinal } from "@/lib/api/failures";
import { connection } from "@/lib/connection";
import { showToast } from "@/lib/toast";

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, gcTime: 24 * 60 * 60 * 1000, retry: false },
    // What can wait for a connection goes through the outbox; the rest should fail at once.
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({
    onError(error, { queryKey, state }) {
      if (isFinal(error)) return;
      void connection.check().then((online) => {
        // Offline has its banner, and a screen with nothing to show has its own retry.
        if (!online || state.data === undefined) return;
        showToast(explain(error), {
          label: "Retry",
          run: () => void queryClient.refetchQueries({ queryKey, exact: true }),
        });
      });
    },
  }),
});
