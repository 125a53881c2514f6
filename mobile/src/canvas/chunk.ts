// Reanimated, gestures and Skia are one lazy chunk: whatever two chunks share loads on every page.
import { loadCanvasKit } from "./canvaskit";

export { FullScreenViewer } from "./viewer/FullScreenViewer";
export { MediaPager } from "./viewer/MediaPager";

export async function loadSkia(): Promise<typeof import("./skia")> {
  await loadCanvasKit();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia must not run before CanvasKit is there.
  return require("./skia");
}
