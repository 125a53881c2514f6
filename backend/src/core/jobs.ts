import { sql } from "drizzle-orm";
import { Logger, parseCronItems, run, runMigrations, type Task } from "graphile-worker";
import type { Context } from "./context";
import type { Queries } from "./database";
import { watchWorkers } from "./worker-watch";

export interface JobRun {
  /** From 1. A run that threw, or whose process died, is followed by another. */
  attempt: number;
  /** Aborts when the server is shutting down. */
  signal: AbortSignal;
}

export interface Job {
  name: string;
  /** A crontab time, for a job that repeats. */
  schedule?: string;
  run(context: Context, payload: unknown, run: JobRun): Promise<void>;
}

function workerLog({ log }: Context): Logger {
  return new Logger(
    () => (level, message) => (String(level) === "error" ? log.error(message) : log.debug(message)),
  );
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations({ pgPool: context.db.$client, logger: workerLog(context) });
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue(db: Queries, name: string, payload: object): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}

export async function startWorker(
  context: Context,
  jobs: Job[],
): Promise<{ stop(): Promise<void> }> {
  let workerId: string | null = null;
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload, { job: { attempts, locked_by }, abortSignal }) => {
      workerId = locked_by;
      return job.run(context, payload, { attempt: attempts, signal: abortSignal });
    },
  ]);
  const runner = await run({
    pgPool: context.db.$client,
    logger: workerLog(context),
    noHandleSignals: true,
    concurrency: context.settings.JOB_CONCURRENCY,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 1, backfillPeriod: 0 } }]
          : [],
      ),
    ),
  });
  const stopWatching = watchWorkers(context, () => workerId);
  return { stop: () => runner.stop().finally(stopWatching) };
}
