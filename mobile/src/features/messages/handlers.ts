import { z } from "zod";
import { sendMessage, type Message, type NewMessage } from "@wayflag/contract/messages";
import { isRefusal } from "@/lib/api/failures";
import { reload } from "@/lib/cache/pages";
import { handle, stopIfAborted, type Handler } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { deliverMessage } from "./errands";
import { keepMessage, SUMMARIES } from "./lib/cache";
import type { LiveSocket } from "./lib/socket";

const ACKNOWLEDGE_WITHIN_MS = 4000;

const acknowledgement = z.object({ data: sendMessage.data });

/** Gives nothing unless the server took it. REST then has the last word, under the same id. */
async function sendBySocket(socket: LiveSocket, message: NewMessage): Promise<Message | undefined> {
  if (!socket.connected) return undefined;
  const answer = await socket
    .timeout(ACKNOWLEDGE_WITHIN_MS)
    .emitWithAck("message:send", message)
    .catch(() => null);
  return acknowledgement.safeParse(answer).data?.data;
}

export function messageHandlers(space: MemberSpace, socket: LiveSocket): Handler[] {
  return [
    handle(deliverMessage, async ({ recipient, ...content }, { signal }) => {
      const message = { ...content, recipientId: recipient.id };
      try {
        const sent =
          (await sendBySocket(socket, message)) ?? (await space.api.call(sendMessage, message));
        stopIfAborted(signal);
        keepMessage(space, sent);
        void reload(space.cache, SUMMARIES);
      } catch (error) {
        // It arrived on an earlier try, and has been removed since.
        if (!isRefusal(error, "deleted")) throw error;
      }
    }),
  ];
}
