import type { Entry, Progress } from "@/lib/outbox/errand";

export interface SendingState {
  words: string;
  /** From 0 to 1, while bytes are going up. */
  share?: number;
}

const STAGES = {
  locating: { words: "Finding the place…" },
  preparing: { words: "Preparing…" },
  finishing: { words: "Publishing…", share: 1 },
  processing: { words: "Processing video…", share: 1 },
};

function describeProgress(progress: Progress): SendingState {
  if (progress.stage === "uploading") {
    const { file, files, share } = progress;
    return { words: `Uploading ${file} of ${files} · ${Math.floor(share * 100)}%`, share };
  }
  return STAGES[progress.stage];
}

/** How far a draft in the outbox has come. */
export function sendingState(
  entry: Entry,
  progress: Progress | undefined,
  online: boolean,
): SendingState {
  if (entry.failed) return { words: `Not sent. ${entry.failed.reason}` };
  if (!online) return { words: "Waiting for a connection" };
  if (progress) return describeProgress(progress);
  return { words: entry.failures > 0 ? "Upload failed · trying again soon" : "Sending…" };
}
