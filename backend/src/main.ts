import { runUntilSignal } from "@/core/lifetime";
import { realParts } from "@/real-parts";
import { startServer } from "@/server";

await runUntilSignal(async () => startServer(await realParts()));
