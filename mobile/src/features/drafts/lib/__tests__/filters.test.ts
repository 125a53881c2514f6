import { expect, it } from "vitest";
import { filterOf, FILTERS } from "../filters";

/** Sky, leaves, skin, sandstone and shadow. */
const COLOURS = [
  [90, 150, 220],
  [70, 120, 50],
  [220, 170, 140],
  [190, 110, 60],
  [30, 30, 35],
];

function through({ matrix }, [red, green, blue]) {
  return [0, 5, 10].map((row) => {
    const [r, g, b, , offset] = matrix.slice(row);
    return Math.min(255, Math.max(0, Math.round(r * red + g * green + b * blue + offset * 255)));
  });
}

it("leaves every colour alone as Original", () => {
  expect(COLOURS.map((colour) => through(filterOf(null), colour))).toEqual(COLOURS);
});

it("has twelve filters that each differ visibly from Original and from each other", () => {
  expect(new Set(FILTERS.map(({ id }) => id)).size).toBe(13);
  for (const [index, one] of FILTERS.entries()) {
    for (const other of FILTERS.slice(index + 1)) {
      const [a, b] = [one, other].map((filter) => COLOURS.flatMap((c) => through(filter, c)));
      const gap = a.reduce((sum, level, n) => sum + Math.abs(level - b[n]), 0) / a.length;
      expect(gap, `${one.name} and ${other.name}`).toBeGreaterThan(8);
    }
  }
});
