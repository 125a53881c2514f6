// The program that `modules/media/darkrooms.ts` starts. It ends when its parent lets go of it.
import { Refusal } from "@wayflag/contract/errors";
import type { Order, Outcome } from "@/modules/media/darkrooms";
import { renderPhoto } from "@/modules/media/photos";

function outcomeOf(error: NodeJS.ErrnoException): Outcome {
  const { message } = error;
  return error instanceof Refusal
    ? { refusal: { code: error.code, message } }
    : { fault: { code: error.code, message } };
}

process.on("message", async ({ path, folder }: Order) => {
  const outcome = await renderPhoto(path, folder).then((picture) => ({ picture }), outcomeOf);
  if (process.connected) process.send?.(outcome);
});

// These reach the whole process group, and the server then still finishes its uploads.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => undefined);
