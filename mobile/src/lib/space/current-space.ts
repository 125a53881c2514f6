import { focusManager } from "@tanstack/react-query";
import { Image } from "expo-image";
import { create } from "zustand";
import type { ApiClient } from "@/lib/api/client";
import { connectApi, guestApi } from "@/lib/api/connect";
import { forgetCacheOf, keepCacheFor } from "@/lib/cache/persistence";
import { queryClient } from "@/lib/cache/query-client";
import { systemClock } from "@/lib/clock";
import { connection } from "@/lib/connection";
import { openFiles } from "@/lib/device/files";
import { openRecords } from "@/lib/device/records";
import { runAlone } from "@/lib/device/run-alone";
import { keyringOf, useSignIn } from "@/lib/sign-in";
import { MemberSpace, type Device } from "./member-space";

const device: Device = { clock: systemClock, connection, openRecords, openFiles, runAlone };

/** Null for a guest. */
export const useCurrentSpace = create<MemberSpace | null>(() => null);

/** Calls as whoever is using the app now. Work that outlives a screen uses its space's own client. */
export function currentApi(): ApiClient {
  return useCurrentSpace.getState()?.api ?? guestApi;
}

function forgetWhatWasSeen(memberId: string): void {
  forgetCacheOf(memberId);
  // A phone keeps pictures on its disk, private ones too.
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Keeps the space and the cache in step with who is signed in. `onOpen` starts the features. */
export function followSignIn(onOpen: (space: MemberSpace) => void): void {
  let stopKeepingCache: (() => void) | undefined;

  function switchTo(memberId: string | undefined): void {
    const leaving = useCurrentSpace.getState();
    leaving?.close();
    stopKeepingCache?.();
    if (leaving) forgetWhatWasSeen(leaving.memberId);
    queryClient.clear();
    stopKeepingCache = keepCacheFor(memberId ?? "guest");

    const space = memberId
      ? new MemberSpace(memberId, connectApi(keyringOf(memberId)), queryClient, device)
      : null;
    useCurrentSpace.setState(space, true);
    if (space) onOpen(space);
  }

  switchTo(useSignIn.getState()?.account.id);
  useSignIn.subscribe((now, before) => {
    if (now?.account.id !== before?.account.id) switchTo(now?.account.id);
  });
  // A phone cuts uploads in the background; they go on as soon as the app is back.
  focusManager.subscribe((focused) => {
    if (focused) useCurrentSpace.getState()?.outbox.skipWaits();
  });
}
