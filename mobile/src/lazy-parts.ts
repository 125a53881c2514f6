import { Platform } from "react-native";
import { canvas } from "@/canvas";
import { mapRenderer } from "@/canvas/map";
import { videoReader } from "@/features/drafts/usecases/store-video";
import { captureReader } from "@/features/library/usecases/import-files";
import { calendar } from "@/features/travelogues/components/picker/ChooseDatesButton";
import { EXTRA_DECODERS } from "@/lib/device/pictures";
import type { OnDemand } from "@/lib/on-demand";

const PARTS: OnDemand<unknown>[] = [
  // Everything that a browser fetches apart from the first load.
  captureReader,
  videoReader,
  canvas,
  mapRenderer,
  calendar,
  ...EXTRA_DECODERS,
];

/** Loads every part, so that going offline breaks no screen. A phone has them all installed. */
export function fetchRestOfApp(): void {
  if (Platform.OS === "web") void Promise.allSettled(PARTS.map((part) => part.load()));
}
