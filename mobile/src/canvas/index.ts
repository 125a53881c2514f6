import { onDemand } from "@/lib/on-demand";

/** The carousel and the full-screen viewer, which need gestures but no Skia. */
export const viewer = onDemand(() => import("./chunk"));

/** Everything that is drawn with Skia. */
export const canvas = onDemand(async () => (await viewer.load()).loadSkia());
