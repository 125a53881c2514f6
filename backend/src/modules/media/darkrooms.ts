import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { Pool } from "tarn";
import { Refusal } from "@wayflag/contract/errors";
import type { Picture, RenderPhoto } from "@/core/context";

export type Order = Record<"path" | "folder", string>;

export type Outcome =
  | { picture: Picture }
  | { refusal: Pick<Refusal, "code" | "message"> }
  | { fault: Pick<NodeJS.ErrnoException, "code" | "message"> };

const MOST_AT_ONCE = 4;
const IDLE_MS = 30_000;
const LONGEST_WAIT_MS = 120_000;

async function develop(darkroom: ChildProcess, order: Order): Promise<Picture> {
  const outcome = await new Promise<Outcome>((resolve, reject) => {
    darkroom.once("message", resolve).once("exit", (code, signal) => {
      reject(new Error(`The photo's process ended with ${signal ?? code}`));
    });
    darkroom.send(order, (error) => error && reject(error));
  }).finally(() => darkroom.removeAllListeners("exit"));

  if ("refusal" in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.message);
  if ("fault" in outcome) throw Object.assign(new Error(outcome.fault.message), outcome.fault);
  return outcome.picture;
}

/**
 * Renders photos in processes that end when idle. In the server's own, libvips would keep hundreds
 * of megabytes for good, and take up the threads that read the files which members are waiting for.
 */
export function inDarkrooms(program: string): RenderPhoto {
  const pool = new Pool<ChildProcess>({
    async create() {
      const darkroom = fork(program, { execArgv: [] });
      await once(darkroom, "spawn");
      return darkroom;
    },
    validate: ({ connected, exitCode, signalCode }) =>
      connected && (exitCode ?? signalCode) === null,
    destroy: (darkroom) => darkroom.connected && darkroom.disconnect(),
    min: 0,
    max: Math.min(MOST_AT_ONCE, availableParallelism()),
    idleTimeoutMillis: IDLE_MS,
    acquireTimeoutMillis: LONGEST_WAIT_MS,
  });
  return async (path, folder) => {
    const darkroom = await pool.acquire().promise;
    return develop(darkroom, { path, folder }).finally(() => pool.release(darkroom));
  };
}
