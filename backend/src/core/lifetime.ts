import { SetupError } from "./settings";

/** Starts a program, and closes it cleanly on the first SIGINT or SIGTERM. */
export async function runUntilSignal(
  start: () => Promise<{ close(): Promise<void> }>,
): Promise<void> {
  try {
    const program = await start();
    await new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
    await program.close();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
