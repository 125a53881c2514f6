import { expect, it } from "vitest";
import { sortOut } from "../sort-out";

it.each([
  [
    [12, 12, 12, 12, 1],
    [36, 13],
  ],
  [
    [24, 24, 12],
    [24, 36],
  ],
  [
    [48, 1, 200, 1],
    [48, 1, 200, 1],
  ],
  [
    [1, undefined, 1],
    [1, NaN, 1],
  ],
])("opens photos of %j megapixels in groups of %j", async (sizes, expected) => {
  const groups = [];
  let open = 0;
  const photos = sizes.map((size) => ({ file: { name: "a.jpg" }, pixels: size && size * 1e6 }));
  const { good } = await sortOut(photos, async (photo) => {
    if (open++ === 0) groups.push(0);
    groups[groups.length - 1] += photo.pixels / 1e6;
    await new Promise(setImmediate);
    open--;
    return photo;
  });
  expect([groups, good]).toEqual([expected, photos]);
});
