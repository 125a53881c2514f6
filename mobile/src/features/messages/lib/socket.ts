import { focusManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import { API_BASE } from "@wayflag/contract/endpoint";
import { getInbox, type ClientEvents, type ServerEvents } from "@wayflag/contract/messages";
import { API_URL } from "@/constants/env";
import { reload } from "@/lib/cache/pages";
import { connection } from "@/lib/connection";
import { keyringOf } from "@/lib/sign-in";
import type { MemberSpace } from "@/lib/space/member-space";
import { dropMessage, keepMessage, MESSAGING, SUMMARIES } from "./cache";

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

const POLL_MS = 4000;

/** Opens the socket whenever it can be open, until the member signs out. */
function keepOpen({ api, signal }: MemberSpace, socket: LiveSocket): () => void {
  function settle(): void {
    if (signal.aborted || !connection.isOnline()) socket.disconnect();
    else if (!socket.active) socket.connect();
  }
  // If the sign-in has ended, asking for a token is also what signs the member out.
  const renew = (): void => void api.renewAccess().then(settle, () => undefined);

  // Socket.IO itself retries a lost connection, with backoff, but not one that the server ended.
  socket.on("disconnect", (reason) => reason === "io server disconnect" && renew());
  socket.on("connect_error", ({ message: code }) => {
    if (code === "token_expired" || code === "session_ended") renew();
  });
  signal.addEventListener("abort", connection.subscribe(settle));
  signal.addEventListener("abort", settle);
  settle();
  return settle;
}

/** Keeps the member's conversations up to date: by socket, and by asking while it is down. */
export function followMessages(space: MemberSpace): LiveSocket {
  const { api, cache, memberId, signal } = space;
  const socket: LiveSocket = io(API_URL.slice(0, -API_BASE.length) || "/", {
    // Long polling would need every request to reach the same server process.
    transports: ["websocket"],
    auth: (give) => give({ token: keyringOf(memberId).tokens()?.accessToken }),
    reconnectionDelayMax: 30_000,
    autoConnect: false,
    forceNew: true,
  });

  let lastInbox: string | undefined;
  function catchUp(inbox?: string): void {
    lastInbox = inbox;
    void reload(cache, MESSAGING);
  }
  socket.on("connect", catchUp);
  socket.on("message:new", (message) => keepMessage(space, message));
  socket.on("conversation:update", ({ removedMessageId }) => {
    if (removedMessageId) dropMessage(cache, removedMessageId);
    void reload(cache, SUMMARIES);
  });

  const reopen = keepOpen(space, socket);
  async function poll(): Promise<void> {
    if (socket.connected || !connection.isOnline() || !focusManager.isFocused()) return;
    reopen();
    const inbox = JSON.stringify(await api.call(getInbox, {}));
    if (inbox !== lastInbox) catchUp(inbox);
  }
  const timer = setInterval(() => void poll().catch(connection.check), POLL_MS);
  signal.addEventListener("abort", () => clearInterval(timer));
  return socket;
}
