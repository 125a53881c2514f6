import { startWorker } from "@/core/jobs";
import { runUntilSignal } from "@/core/lifetime";
import { SetupError } from "@/core/settings";
import { JOBS } from "@/modules";
import { closeContext, openContext } from "@/parts";
import { realParts } from "@/real-parts";

await runUntilSignal(async () => {
  const parts = await realParts();
  if (parts.settings.JOB_CONCURRENCY === 0)
    throw new SetupError("A worker needs a JOB_CONCURRENCY above 0.");
  const context = await openContext(parts);
  const worker = await startWorker(context, JOBS);
  context.log.info("worker started");
  return { close: () => closeContext(context, worker.stop()) };
});
