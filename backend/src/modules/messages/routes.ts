import {
  getConversations,
  getInbox,
  getMessages,
  getMessagesWith,
  markRead,
  sendMessage,
} from "@wayflag/contract/messages";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import type { SocketApi } from "@/http/socket-api";
import { readConversations, readInbox, readMessages } from "./reading";
import { deliver, markReadThrough } from "./writing";

export function messageRoutes(api: Api, context: Context, events: SocketApi): void {
  events.serve("message:send", sendMessage, (input, viewer) => deliver(context, input, viewer));
  api.serve(sendMessage, (input, { viewer }) => deliver(context, input, viewer));
  api.serve(markRead, (input, { viewer }) => markReadThrough(context, input, viewer));

  api.serve(getInbox, (_, { viewer }) => readInbox(context, viewer));
  api.serve(getConversations, ({ cursor }, caller) => readConversations(context, cursor, caller));
  api.serve(getMessages, ({ id, cursor }, { viewer }) =>
    readMessages(context, { conversationId: id, cursor }, viewer),
  );
  api.serve(getMessagesWith, ({ id, cursor }, { viewer }) =>
    readMessages(context, { peerId: id, cursor }, viewer),
  );
}
