import type { RunAlone } from "./types";

/** A phone runs one copy of the app. */
export const runAlone: RunAlone = (_name, _signal, work) => work();
