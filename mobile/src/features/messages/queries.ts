import { useQuery } from "@tanstack/react-query";
import {
  getConversations,
  getInbox,
  getMessagesWith,
  type Message,
} from "@wayflag/contract/messages";
import { isGone } from "@/lib/api/failures";
import { usePaged, type Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";
import { useMember, useQueued } from "@/lib/space/hooks";
import { deliverMessage } from "./errands";
import { SUMMARIES, threadKey } from "./lib/cache";
import {
  conversationsWithUnsent,
  threadWithUnsent,
  type ShownConversation,
  type ShownMessage,
} from "./lib/with-unsent";

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...SUMMARIES, "inbox"],
    queryFn: () => currentApi().call(getInbox, {}),
  });
  return data?.unreadCount ?? 0;
}

export function useConversations(): Paged<ShownConversation, unknown> {
  const { api, memberId } = useMember().space;
  const list = usePaged({
    queryKey: [...SUMMARIES, "conversations"],
    fetchPage: (cursor) => api.callPage(getConversations, { cursor }),
    staleTime: 0,
    meta: { home: true },
  });
  return {
    ...list,
    items: conversationsWithUnsent(list.items, useQueued(deliverMessage), memberId),
  };
}

/** `items` are the messages that the server has, and `shown` adds those that it hasn't yet. */
export type Thread = Paged<Message> & { shown: ShownMessage[] };

export function useThread(peerId: string): Thread {
  const { api, memberId } = useMember().space;
  const list = usePaged({
    queryKey: threadKey(peerId),
    fetchPage: (cursor) => api.callPage(getMessagesWith, { id: peerId, cursor }),
    staleTime: 0,
  });
  const queued = useQueued(deliverMessage).filter(({ payload }) => payload.recipient.id === peerId);
  const items = isGone(list.query.error) ? [] : list.items;
  return { ...list, items, shown: threadWithUnsent(items, queued, memberId) };
}
