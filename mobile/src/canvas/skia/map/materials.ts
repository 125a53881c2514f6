import { FontHinting, Skia, type SkFont, type SkTypeface } from "@shopify/react-native-skia";
import type { Atlas } from "../../map/atlas";
import { openGazetteer, type Gazetteer } from "./gazetteer";
import { remembering } from "./remembering";

type Weight = "semibold" | "heavy";

/** What every map is drawn from. */
export interface Materials {
  atlas: Atlas;
  gazetteer: Gazetteer;
  typefaces: Record<Weight, SkTypeface>;
  font: (weight: Weight, size: number) => SkFont;
}

function typefaceOf(file: Uint8Array): SkTypeface {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(file));
  if (!typeface) throw new Error("The map's font can't be read");
  return typeface;
}

export function prepareMaterials(atlas: Atlas, fontFiles: Record<Weight, Uint8Array>): Materials {
  const typefaces = {
    semibold: typefaceOf(fontFiles.semibold),
    heavy: typefaceOf(fontFiles.heavy),
  };
  const fonts = remembering<SkFont>(20);
  return {
    atlas,
    gazetteer: openGazetteer(atlas),
    typefaces,
    font: (weight, size) =>
      fonts(`${weight} ${size}`, () => {
        const font = Skia.Font(typefaces[weight], size);
        // Fitted to whole points, letters would be spaced unevenly once the canvas is scaled.
        font.setHinting(FontHinting.None);
        font.setLinearMetrics(true);
        return font;
      }),
  };
}
