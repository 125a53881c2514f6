import { forgetLapsedAllowances } from "@/core/allowance";
import type { Job } from "@/core/jobs";
import { deleteLapsed } from "./repository";

export const sweepSignInsJob: Job = {
  name: "sweep_sign_ins",
  schedule: "41 * * * *",
  async run({ db }) {
    await deleteLapsed(db);
    await forgetLapsedAllowances(db);
  },
};
