import type { Logger } from "pino";
import { Server, type BroadcastOperator, type DefaultEventsMap, type Socket } from "socket.io";
import type { ServerEvents } from "@wayflag/contract/messages";
import type { Settings } from "./settings";
import { openRelay, type Relay } from "./socket-relay";

interface Holder {
  memberId: string;
  sessionId: string;
}

/** What a client sends is unknown until it is parsed. */
export type MemberSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, Holder>;

/** Above the longest message, at 32 code units for each of its characters. */
const MOST_EVENT_BYTES = 256 * 1024;

/** The open sockets of every server process. Each is in two rooms: its member's and its sign-in's. */
export class Sockets {
  readonly io: Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Holder>;
  private readonly relay: Relay;

  constructor(settings: Settings, log: Logger) {
    // Nothing is replayed, so a process that can't hear the others holds no sockets: they would
    // miss messages, and the order to close. Their clients come back and catch up.
    this.relay = openRelay(settings, log, () => {
      for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
    });
    this.io = new Server({
      adapter: this.relay.adapter,
      allowRequest: (_, decide) => decide(null, this.relay.isHearing()),
      cors: { origin: "*" },
      maxHttpBufferSize: MOST_EVENT_BYTES,
      serveClient: false,
    });
    this.io.on("connection", (socket) =>
      socket.join([socket.data.memberId, socket.data.sessionId]),
    );
  }

  of(memberId: string): Pick<BroadcastOperator<ServerEvents, Holder>, "emit"> {
    return this.io.to(memberId);
  }

  /** Call it once the end of these sign-ins is committed. */
  closeSessions(sessionIds: string[]): void {
    // Naming no room would mean every socket.
    if (sessionIds.length > 0) this.io.in(sessionIds).disconnectSockets(true);
  }

  async close(): Promise<void> {
    // A worker that runs alone has no HTTP server, and so no engine to close.
    await (this.io.engine ? this.io : this.io.sockets.adapter).close();
    await this.relay.close();
  }
}
