import { expect } from "@playwright/test";
import sharp from "sharp";

export const MAP_COLOURS = {
  flag: [0xcf, 0x3a, 0x0c],
  privateFlag: [0x17, 0x18, 0x1a],
  water: [0xcf, 0xe3, 0xee],
  land: [0xf7, 0xf4, 0xec],
  visited: [0xfb, 0xd5, 0xbf],
};

/** Ways to question a picture about its colours. */
export async function lookAt(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const is = (pixel, colour) =>
    colour.every((value, channel) => Math.abs(data[pixel * 3 + channel] - value) <= 6);

  /** The connected patches of one colour, from left to right. */
  function patches(colour, leastPixels) {
    const seen = new Uint8Array(width * height);
    const found = [];
    for (let start = 0; start < seen.length; start++) {
      if (seen[start] || !is(start, colour)) continue;
      const pixels = [start];
      seen[start] = 1;
      let [left, top, right, bottom] = [width, height, 0, 0];
      for (const pixel of pixels) {
        const [x, y] = [pixel % width, Math.floor(pixel / width)];
        [left, right] = [Math.min(left, x), Math.max(right, x)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
        for (const next of [pixel - 1, pixel + 1, pixel - width, pixel + width]) {
          if (seen[next] !== 0 || !is(next, colour)) continue;
          seen[next] = 1;
          pixels.push(next);
        }
      }
      const box = { left, top, width: right - left + 1, height: bottom - top + 1 };
      if (pixels.length >= leastPixels)
        found.push({ ...box, x: (left + right) / 2, y: (top + bottom) / 2, area: pixels.length });
    }
    return found.sort((a, b) => a.x - b.x);
  }

  // The size tells a banner from a cluster's disc, and both from the app's buttons.
  const marks = (colour, [least, most]) =>
    patches(colour, 90).filter(
      (patch) => patch.height >= least && patch.height <= most && patch.width <= 36,
    );

  return {
    width,
    height,
    patches,
    flags: () => marks(MAP_COLOURS.flag, [11, 27]),
    clusters: () => marks(MAP_COLOURS.flag, [24, 40]),
    groundAt: (x, y) =>
      Object.keys(MAP_COLOURS).find((name) =>
        is(Math.round(y) * width + Math.round(x), MAP_COLOURS[name]),
      ),
    shareOf: (name) =>
      patches(MAP_COLOURS[name], 1).reduce((sum, { area }) => sum + area, 0) / (width * height),
  };
}

/** The Map tab as it looks now, without the tab bar. */
export async function lookAtMap(page) {
  const clip = await page.getByRole("img", { name: /^Map with/ }).boundingBox();
  return lookAt(await page.screenshot({ clip: { ...clip, x: 0, width: clip.x + clip.width } }));
}

/** Waits until the Map tab is at rest with that many flags and clusters, and says where they are. */
export async function settledMap(page, { flags = 0, clusters = 0 }) {
  let last;
  await expect(async () => {
    const before = last;
    const picture = await lookAtMap(page);
    const banners = picture.flags().filter(({ height }) => height < 16);
    last = { picture, flags: banners, clusters: picture.clusters() };
    expect([last.flags.length, last.clusters.length]).toEqual([flags, clusters]);
    expect([last.flags, last.clusters]).toEqual([before?.flags, before?.clusters]);
  }).toPass({ timeout: 30_000, intervals: [200] });
  return last;
}

/** Moves fingers in straight lines, each from its first point to its second. */
export async function touch(page, fingers, steps = 12) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (share) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await send("touchStart", at(0));
  for (let step = 1; step <= steps; step++) await send("touchMove", at(step / steps));
  await send("touchEnd", []);
  await browser.detach();
}

export function pinch(page, { x, y }, fromGap, toGap, steps) {
  const finger = (side) => [fromGap, toGap].map((gap) => ({ x, y: y + (side * gap) / 2 }));
  return touch(page, [finger(-1), finger(1)], steps);
}
