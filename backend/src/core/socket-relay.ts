import { createAdapter } from "@socket.io/postgres-adapter";
import type { PoolClient } from "pg";
import type { Logger } from "pino";
import { openDatabase } from "./database";
import type { Settings } from "./settings";

/** Carries socket events between server processes, through PostgreSQL. */
export interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  /** False from losing the connection until the first event, or heartbeat, on the next one. */
  isHearing(): boolean;
  close(): Promise<void>;
}

export function openRelay(settings: Settings, log: Logger, onLoss: () => void): Relay {
  // One connection listens and one publishes, which keeps events in order.
  const pool = openDatabase({ ...settings, DATABASE_POOL_SIZE: 2 }, log).$client;
  const lent = new Set<PoolClient>();
  let hearing = true;

  pool.on("acquire", (client) => lent.add(client));
  pool.on("release", (_, client) => lent.delete(client));
  pool.on("connect", (client) => {
    client.once("notification", () => (hearing = true));
    client.once("end", () => {
      if (!lent.has(client)) return;
      // The adapter takes a new listener, but never gives the dead one back.
      client.release(true);
      hearing = false;
      onLoss();
    });
  });

  return {
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.warn({ err }, "socket relay failed"),
    }),
    isHearing: () => hearing,
    close: () => pool.end(),
  };
}
