import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import type { MapLabel } from "@wayflag/contract/map/labels";
import { canvas } from "@/canvas";
import { onDemand } from "@/lib/on-demand";
import { readAsset, readPack } from "./assets";

const atlas = onDemand(async () => (await import("./atlas")).openAtlas(readPack));

/** The countries, every town of 50,000 or more, and smaller ones that stand alone. Needs no Skia. */
export async function loadMapLabels(): Promise<MapLabel[]> {
  return (await atlas.load()).mainLabels;
}

/** All that a map needs in order to draw with no network: Skia, the lowest zooms and the fonts. */
export const mapRenderer = onDemand(async () => {
  const [skia, data, semibold, heavy] = await Promise.all([
    canvas.load(),
    atlas.load(),
    readAsset(Inter_600SemiBold),
    readAsset(Inter_800ExtraBold),
  ]);
  return { skia, materials: skia.prepareMaterials(data, { semibold, heavy }) };
});
