import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { FLAG_MARK } from "../mobile/src/constants/brand";

const ACCENT = "#CF3A0C";

/** `share` is how much of the picture's side the flag takes. */
const ICONS = [
  { name: "icon", side: 1024, share: 0.56, flag: "white", ground: ACCENT, corner: 0 },
  { name: "adaptive-icon", side: 1024, share: 0.4, flag: "white", ground: "none", corner: 0 },
  { name: "splash", side: 512, share: 0.62, flag: ACCENT, ground: "none", corner: 0 },
  { name: "favicon", side: 96, share: 0.68, flag: "white", ground: ACCENT, corner: 5.5 },
];

for (const { name, side, share, flag, ground, corner } of ICONS) {
  const margin = 12 * (1 - share);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 24 24">
    <rect width="24" height="24" rx="${corner}" fill="${ground}"/>
    <path transform="translate(${margin + 0.2} ${margin + 0.3}) scale(${share})" d="${FLAG_MARK}" fill="${flag}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}
