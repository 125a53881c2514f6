import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { markRead } from "@wayflag/contract/messages";
import { reload } from "@/lib/cache/pages";
import { connection, useOnline } from "@/lib/connection";
import { useMember } from "@/lib/space/hooks";
import { useAppActive } from "@/lib/use-app-active";
import { SUMMARIES } from "../lib/cache";
import type { Thread } from "../queries";

/** Tells the server what the member has seen. A thread behind another screen or app sees nothing. */
export function useMarkRead({ items, shown }: Thread): void {
  const { api, cache, memberId } = useMember().space;
  const appIsInFront = useAppActive();
  const isSeen = useIsFocused() && appIsInFront;
  const online = useOnline();
  const id = items[0]?.conversationId;
  const messageId = shown.find(({ senderId }) => senderId !== memberId)?.id;

  useEffect(() => {
    if (!isSeen || !online || !id || !messageId) return;
    api.call(markRead, { id, messageId }).then(() => reload(cache, SUMMARIES), connection.check);
  }, [api, cache, isSeen, online, id, messageId]);
}
