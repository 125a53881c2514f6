import type { WatchWheel } from "./types";

/** A phone has no wheel. */
export const watchWheel: WatchWheel = () => undefined;
