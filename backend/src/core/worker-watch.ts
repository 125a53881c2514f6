import { lt, sql } from "drizzle-orm";
import type { Context } from "./context";
import { workerPulses } from "./models";

const PULSES_PER_LEASE = 3;

async function pulse({ db, settings }: Context, workerId: string | null): Promise<void> {
  if (workerId) {
    await db
      .insert(workerPulses)
      .values({ workerId })
      .onConflictDoUpdate({ target: workerPulses.workerId, set: { seenAt: sql`now()` } });
  }
  const lapsed = sql`now() - make_interval(secs => ${settings.JOB_LEASE_SECONDS})`;
  await db.delete(workerPulses).where(lt(workerPulses.seenAt, lapsed));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${lapsed}
      except select worker_id from ${workerPulses}
    ))`);
}

/**
 * graphile-worker leaves a dead worker's jobs locked for four hours. So each worker shows that it
 * is alive, and frees the jobs of those that have stopped doing so. Gives a function that stops.
 */
export function watchWorkers(context: Context, ownId: () => string | null): () => Promise<void> {
  let latest = Promise.resolve();
  const timer = setInterval(
    () => {
      latest = pulse(context, ownId()).catch((err: unknown) =>
        context.log.warn({ err }, "worker pulse failed"),
      );
    },
    (context.settings.JOB_LEASE_SECONDS * 1000) / PULSES_PER_LEASE,
  );
  return () => {
    clearInterval(timer);
    return latest;
  };
}
