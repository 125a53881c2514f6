import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type Task,
} from "graphile-worker";
import type { Context } from "./context";

export interface Job {
  name: string;
  /** A crontab time, for a job that repeats. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

function workerLog({ log }: Context): Logger {
  return new Logger(
    () => (level, message) => (String(level) === "error" ? log.error(message) : log.debug(message)),
  );
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations({ pgPool: context.db.$client, logger: workerLog(context) });
}

export function startWorker(context: Context, jobs: Job[]): Promise<Runner> {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(context, payload),
  ]);
  return run({
    pgPool: context.db.$client,
    logger: workerLog(context),
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 1, backfillPeriod: 0 } }]
          : [],
      ),
    ),
  });
}
