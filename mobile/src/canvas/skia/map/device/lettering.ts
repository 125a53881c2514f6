import { Skia } from "@shopify/react-native-skia";
import type { SetLine } from "./types";

const FAMILY = "Inter";
const NO_WRAP = 10_000;

export const setLine: SetLine = (text, { typeface, size, color }) => {
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, FAMILY);
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fonts)
    .pushStyle({ fontFamilies: [FAMILY], fontSize: size, color: Skia.Color(color) })
    .addText(text)
    .build();
  paragraph.layout(NO_WRAP);
  const baseline = paragraph.getLineMetrics()[0]?.baseline ?? size;
  return {
    width: paragraph.getLongestLine(),
    draw: (canvas) => paragraph.paint(canvas, 0, -baseline),
  };
};
