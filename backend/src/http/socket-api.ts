import { randomUUID } from "node:crypto";
import { createDecoder } from "fast-jwt";
import type { z } from "zod";
import type { Endpoint } from "@wayflag/contract/endpoint";
import type { Failure } from "@wayflag/contract/errors";
import type { ClientEvents } from "@wayflag/contract/messages";
import type { Context, Viewer } from "@/core/context";
import type { MemberSocket } from "@/core/sockets";
import { bearerTokenIn, envelopeFor, parseInput, signInRequired } from "./api";
import { refusalFor } from "./errors";
import { createRequestLimits, type RequestLimits } from "./rate-limits";

type EventHandler = (socket: MemberSocket, sent: unknown) => Promise<object>;

const claimsOf: (token: string) => { exp: number } = createDecoder();

function tokenOf({ handshake }: MemberSocket): string {
  const token: unknown = handshake.auth.token ?? handshake.headers.authorization;
  if (typeof token !== "string") throw signInRequired();
  return bearerTokenIn(token) ?? token;
}

/** Gives socket events the bearer check, rate limits, input and envelope that HTTP calls have. */
export class SocketApi {
  readonly served = new Map<keyof ClientEvents, EventHandler>();
  private readonly limit: RequestLimits;

  constructor(
    private readonly context: Context,
    private readonly authenticate: (accessToken: string) => Promise<Viewer>,
  ) {
    this.limit = createRequestLimits(context);
    const { io } = context.sockets;
    io.use((socket, next) => {
      this.admit(socket, "GET").then(
        (viewer) => {
          socket.data = viewer;
          next();
        },
        (thrown: unknown) => next(new Error(this.failure(thrown).error.code)),
      );
    });
    io.on("connection", (socket) => this.attend(socket));
  }

  serve<Input extends z.ZodObject, Data extends z.ZodType>(
    event: keyof ClientEvents,
    endpoint: Endpoint<Input, Data>,
    handle: (input: z.output<Input>, viewer: Viewer) => Promise<z.input<Data>>,
  ): void {
    const envelope = envelopeFor(endpoint);
    this.served.set(event, async (socket, sent) => {
      const viewer = await this.admit(socket, endpoint.method);
      return envelope(await handle(parseInput(endpoint.input, sent), viewer));
    });
  }

  private async admit(socket: MemberSocket, method: Endpoint["method"]): Promise<Viewer> {
    const viewer = await this.authenticate(tokenOf(socket));
    await this.limit({ method, ip: socket.handshake.address }, viewer);
    return viewer;
  }

  private attend(socket: MemberSocket): void {
    const token = tokenOf(socket);
    const close = (): void => void socket.disconnect(true);
    // A socket lasts no longer than its token. The client comes back with the next one.
    const expiry = setTimeout(close, claimsOf(token).exp * 1000 - Date.now());
    socket.once("disconnect", () => clearTimeout(expiry));
    // The sign-in may have ended after the first check, and before the socket was in its room.
    this.authenticate(token).catch(close);

    for (const [event, handle] of this.served) {
      socket.on(event, async (sent: unknown, acknowledge: unknown) => {
        const answer = await handle(socket, sent).catch((thrown: unknown) => this.failure(thrown));
        if (typeof acknowledge === "function") acknowledge(answer);
      });
    }
  }

  private failure(thrown: unknown): Failure {
    const { status, code, message, fields } = refusalFor(thrown);
    const requestId = randomUUID();
    if (status >= 500) this.context.log.error({ err: thrown, reqId: requestId }, "event failed");
    return { error: { code, message, fields }, meta: { requestId } };
  }
}
