import type { Job } from "@/core/jobs";
import { sweepUploads } from "./uploads";

export const sweepMediaJob: Job = {
  name: "sweep_media",
  schedule: "*/10 * * * *",
  async run(context) {
    await sweepUploads(context);
    await context.storage.sweepWorkshops();
  },
};
