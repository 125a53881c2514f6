import { Platform } from "react-native";
import { canvas } from "@/canvas";
import { mapRenderer } from "@/canvas/map";
import { videoReader } from "@/features/drafts/usecases/store-video";
import { captureReader } from "@/features/library/usecases/import-files";
import { calendar } from "@/features/travelogues/components/picker/ChooseDatesButton";
import { giveWayToScreen } from "@/lib/device/give-way";
import { EXTRA_DECODERS } from "@/lib/device/pictures";
import type { OnDemand } from "@/lib/on-demand";

const PARTS: OnDemand<unknown>[] = [
  // Everything that a browser fetches apart from the first load.
  captureReader,
  videoReader,
  calendar,
  ...EXTRA_DECODERS,
  canvas,
  mapRenderer,
];

/** All at once, they would take the connection from the feed's pictures and hold up its first frames. */
async function loadInTurn(): Promise<void> {
  for (const part of PARTS) {
    await giveWayToScreen();
    // The screen that needs a part reports its failure.
    await part.load().catch(() => undefined);
  }
}

/** Loads every part, so that going offline breaks no screen. A phone has them all installed. */
export function fetchRestOfApp(): void {
  if (Platform.OS === "web") void loadInTurn();
}
