import type { RunAlone } from "./types";

/** A plain-HTTP page has no Web Locks. There every tab sends, and the server drops the repeats. */
export const runAlone: RunAlone = async (name, signal, work) => {
  await (isSecureContext ? navigator.locks.request(`wayflag.${name}`, { signal }, work) : work());
};
