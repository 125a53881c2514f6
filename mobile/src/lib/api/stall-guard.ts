import type { Clock } from "@/lib/clock";
import type { SendFile } from "@/lib/device/types";

const STALL_MS = 30_000;

/** Bytes count as sent once the system has buffered them, so the last ones may be far from there. */
const LAST_BYTES_MS = 150_000;

/** An alarm this late slept with the app, while iOS went on sending and couldn't report it. */
const OVERSLEPT_MS = 2000;

/** An upload has no time limit. It fails only when it stops moving. */
export function guardAgainstStalls(sendFile: SendFile, clock: Clock): SendFile {
  return async ({ signal, onProgress, ...transfer }) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (signal.aborted) abort();
    signal.addEventListener("abort", abort);

    let cancelAlarm = (): void => undefined;
    function allow(ms: number): void {
      const dueAt = clock.now() + ms;
      cancelAlarm();
      cancelAlarm = clock.after(ms, () => {
        if (clock.now() - dueAt < OVERSLEPT_MS) abort();
        else cancelAlarm = clock.after(STALL_MS, abort);
      });
    }

    allow(STALL_MS);
    try {
      return await sendFile({
        ...transfer,
        signal: controller.signal,
        onProgress(sentBytes, totalBytes) {
          allow(sentBytes < totalBytes ? STALL_MS : LAST_BYTES_MS);
          onProgress(sentBytes, totalBytes);
        },
      });
    } finally {
      cancelAlarm();
      signal.removeEventListener("abort", abort);
    }
  };
}
