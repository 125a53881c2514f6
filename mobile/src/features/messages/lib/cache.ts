import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { Message } from "@wayflag/contract/messages";
import { changeLists, reload } from "@/lib/cache/pages";
import type { MemberSpace } from "@/lib/space/member-space";

export const MESSAGING = ["messaging"];

/** What sums the threads up: the list and the badge. */
export const SUMMARIES = [...MESSAGING, "summaries"];

const THREADS = [...MESSAGING, "threads"];
export const threadKey = (peerId: string): QueryKey => [...THREADS, peerId];

/** A message can come by socket, as a reply and in a page, and is kept once. */
export function keepMessage({ cache, memberId }: MemberSpace, message: Message): void {
  const queryKey = threadKey(
    message.senderId === memberId ? message.recipientId : message.senderId,
  );
  changeLists<Message>(cache, queryKey, (messages, page) =>
    (page === 0 ? [message] : []).concat(messages.filter(({ id }) => id !== message.id)),
  );
  // A page that is on its way may predate the message.
  if (cache.isFetching({ queryKey })) void reload(cache, queryKey);
}

export function dropMessage(cache: QueryClient, messageId: string): void {
  changeLists<Message>(cache, THREADS, (messages) => messages.filter(({ id }) => id !== messageId));
}
