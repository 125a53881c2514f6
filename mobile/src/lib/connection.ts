import { addEventListener as watchNetwork, configure } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { success } from "@wayflag/contract/endpoint";
import { getHealth } from "@wayflag/contract/health";
import { API_URL } from "@/constants/env";
import { guestApi } from "@/lib/api/connect";
import { isRefusal } from "@/lib/api/failures";
import type { Connection } from "@/lib/outbox/outbox";

const RECHECK_MS = 4000;

let runningCheck: Promise<boolean> | null = null;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

function record(online: boolean): boolean {
  onlineManager.setOnline(online);
  clearTimeout(nextCheck);
  if (!online) nextCheck = setTimeout(() => void connection.check(), RECHECK_MS);
  return online;
}

/** Online means that our own API answers. A network that shows a sign-in page is not online. */
export const connection: Connection = {
  isOnline: () => onlineManager.isOnline(),
  subscribe: (listener) => onlineManager.subscribe(listener),
  check: () =>
    (runningCheck ??= guestApi
      .call(getHealth, {})
      .then(
        () => record(true),
        (error: unknown) => record(isRefusal(error, "rate_limited")),
      )
      .finally(() => (runningCheck = null))),
};

export function watchConnection(): void {
  configure({
    reachabilityUrl: API_URL + getHealth.path,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => success.safeParse(await response.json()).success,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(() =>
    watchNetwork(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) record(false);
      // netinfo repeats itself and can be a minute behind, so a disagreement is checked, not believed.
      else if ((isInternetReachable ?? true) !== connection.isOnline()) void connection.check();
    }),
  );
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") void connection.check();
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
