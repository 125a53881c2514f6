import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { FONTS } from "@/constants/theme";
import type { SetLine } from "./types";

const DENSITY = 2;

function openPad(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const pad = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!pad) throw new Error("The browser gave no canvas");
  return pad;
}

/** CanvasKit can't reach the system's fonts, so the browser draws the line. */
export const setLine: SetLine = (text, { size, color }) => {
  const font = `${size * DENSITY}px ${FONTS.heavy}`;
  const ruler = Object.assign(openPad(1, 1), { font });
  const width = Math.ceil(ruler.measureText(text).width) + 1;
  const [height, baseline] = [size * DENSITY * 2, size * DENSITY * 1.5];
  const pad = Object.assign(openPad(width, height), { font, fillStyle: color });
  pad.fillText(text, 0, baseline);

  return {
    width: width / DENSITY,
    draw(canvas) {
      const image = Skia.Image.MakeImage(
        { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul },
        Skia.Data.fromBytes(new Uint8Array(pad.getImageData(0, 0, width, height).data)),
        width * 4,
      );
      if (!image) throw new Error("Skia didn't take the lettering");
      canvas.save();
      canvas.scale(1 / DENSITY, 1 / DENSITY);
      canvas.drawImageOptions(image, 0, -baseline, FilterMode.Linear, MipmapMode.Linear);
      canvas.restore();
      image.dispose();
    },
  };
};
