import { createCanvas } from "@napi-rs/canvas";
import { Easel } from "./easel";
import { PALETTES, type Light } from "./palettes";
import { SCENES } from "./scenes";

export type SceneName = keyof typeof SCENES;

/** A JPEG in the flat style of a travel poster. The same seed paints the same picture. */
export function paint(scene: SceneName, light: Light, seed: string): Promise<Buffer> {
  const [width, height] = seed.length % 4 === 0 ? [1400, 1400] : [1650, 1100];
  const canvas = createCanvas(width, height);
  SCENES[scene](new Easel(canvas.getContext("2d"), width, height, PALETTES[light], seed));
  return canvas.encode("jpeg", 92);
}
