import { useState } from "react";
import { LIMITS } from "@wayflag/contract/limits";
import { totalMs } from "@wayflag/contract/video";
import { POST_FULL, type DraftItem } from "@/features/drafts/lib/draft";
import { tell } from "@/lib/ask";
import { useMember } from "@/lib/space/hooks";
import { showToast, toastFailure } from "@/lib/toast";
import { counted } from "@/lib/wording";
import type { Problem } from "../lib/types";
import { importForPost } from "../usecases/import-files";
import { pickFiles } from "../usecases/pick-files";

const MOST_NAMED = 12;

export function reportProblems(problems: Problem[]): void {
  if (problems.length === 0) return;
  const lines = problems.slice(0, MOST_NAMED).map(({ name, reason }) => `${name} ${reason}`);
  if (problems.length > MOST_NAMED) lines.push(`And ${problems.length - MOST_NAMED} more.`);
  tell({
    title: `${counted(problems.length, "file was", "files were")} left out`,
    message: lines.join("\n"),
  });
}

/** Lets the member add to `existing` from their library, and tells them of any file left out. */
export function useLibraryImport(
  existing: DraftItem[],
  onImported: (items: DraftItem[]) => Promise<void>,
): { importing: boolean; pick: () => void } {
  const { space } = useMember();
  const [importing, setImporting] = useState(false);

  async function pickAndImport(): Promise<void> {
    const room = LIMITS.postItems - existing.length;
    if (room <= 0) return showToast(POST_FULL);
    const files = await pickFiles(room, "photos and videos");
    if (files.length === 0) return;
    setImporting(true);
    const { good, problems } = await importForPost(space, files, existing);
    if (good.length > 0) await onImported(good);
    if (good.some((item) => item.type === "video" && totalMs(item.segments) > LIMITS.videoMs))
      showToast(`Only ${LIMITS.videoMs / 1000} s of a video fit. Trim it to choose which.`);
    reportProblems(problems);
  }

  return {
    importing,
    pick: () => toastFailure(pickAndImport().finally(() => setImporting(false))),
  };
}
