import { times, type Easel, type Point } from "./easel";
import { mix } from "./palettes";

/** Places a drawing made around 0, 0, with y upwards and a height of 1. */
function at([x, y]: Point, size: number, ...points: Point[]): Point[] {
  return points.map(([across, up]) => [x + across * size, y - up * size]);
}

export function pine(easel: Easel, foot: Point, size: number, colour: string): void {
  times(6, (_, tier) => {
    const [spread, base] = [0.22 - tier * 0.16, tier * 0.8 - 0.04];
    easel.shape(
      at(foot, size, [-spread, base], [0, base + 0.36 - tier * 0.14], [spread, base]),
      colour,
    );
  });
}

export function palm(easel: Easel, foot: Point, size: number, lean: number): void {
  const colour = easel.palette.near;
  const side = (sign: number): Point[] =>
    times(12, (_, up) => [lean * up * up + sign * (0.026 - up * 0.014), up]);
  easel.shape(at(foot, size, ...side(-1), ...side(1).reverse()), colour);
  times(9, (_, turn) => {
    const angle = Math.PI * (turn * 1.16 - 0.08) + easel.between(-0.08, 0.08);
    const edge = (fullness: number): Point[] =>
      times(22, (index, along) => [
        lean + Math.cos(angle) * along * 0.44,
        1 +
          Math.sin(angle) * along * 0.44 -
          along * along * 0.2 -
          Math.sin(along * Math.PI) * fullness * (index % 2 ? 1 : 0.45),
      ]);
    easel.shape(at(foot, size, ...edge(-0.004), ...edge(0.085).reverse()), colour);
  });
}

export function acacia(easel: Easel, foot: Point, size: number, colour: string): void {
  for (const [reach, up] of [
    [-0.5, 0.78],
    [0.02, 0.96],
    [0.52, 0.84],
  ] as const) {
    easel.shape(
      at(
        foot,
        size,
        [-0.04, -0.1],
        [-0.03, 0.38],
        [reach, up],
        [reach + 0.03, up],
        [0.03, 0.33],
        [0.04, -0.1],
      ),
      colour,
    );
    times(7, () =>
      easel.oval(
        foot[0] + (reach + easel.between(-0.22, 0.22)) * size,
        foot[1] - (up + easel.between(0, 0.07)) * size,
        size * 0.2,
        size * 0.04,
        colour,
      ),
    );
  }
}

export function sailboat(easel: Easel, keel: Point, size: number): void {
  easel.shape(at(keel, size, [-0.4, 0.1], [0.45, 0.1], [0.3, 0], [-0.32, 0]), easel.palette.near);
  easel.shape(at(keel, size, [-0.02, 0.14], [-0.02, 1], [-0.38, 0.14]), easel.palette.sun);
  easel.shape(at(keel, size, [0.03, 0.14], [0.03, 0.85], [0.4, 0.14]), "#E2572B");
}

export function lighthouse(easel: Easel, foot: Point, size: number): void {
  const { sun, near, sky } = easel.palette;
  times(5, (band) => {
    const [low, high] = [band * 0.19 - 0.15, band * 0.19 + 0.04];
    const half = (up: number): number => 0.12 - up * 0.06;
    easel.shape(
      at(foot, size, [-half(low), low], [-half(high), high], [half(high), high], [half(low), low]),
      band % 2 ? "#D6482A" : mix("#FFFFFF", sky, 0.12),
    );
  });
  easel.shape(at(foot, size, [-0.05, 0.8], [-0.05, 0.93], [0.05, 0.93], [0.05, 0.8]), sun);
  easel.shape(at(foot, size, [-0.1, 0.79], [-0.1, 0.82], [0.1, 0.82], [0.1, 0.79]), near);
  easel.shape(at(foot, size, [-0.08, 0.93], [0, 1.02], [0.08, 0.93]), near);
}

export function balloon(easel: Easel, [x, y]: Point, radius: number, colour: string): void {
  easel.shape(at([x, y], radius, [-0.8, -0.6], [-0.16, -1.36], [0.16, -1.36], [0.8, -0.6]), colour);
  [1, 0.66, 0.26].forEach((share, stripe) =>
    easel.oval(x, y, radius * share, radius, stripe % 2 ? easel.palette.sun : colour),
  );
  easel.box(
    x - radius * 0.11,
    y + radius * 1.46,
    radius * 0.22,
    radius * 0.18,
    easel.palette.near,
    2,
  );
}

export function tower(
  easel: Easel,
  left: number,
  foot: number,
  width: number,
  rise: number,
  nearness: number,
): void {
  const colour = easel.land(nearness);
  easel.box(left, foot - rise, width, rise, colour);
  if (easel.between(0, 1) > 0.55)
    easel.box(left + width * 0.2, foot - rise - 22, width * 0.6, 24, colour);
  if (easel.between(0, 1) > 0.8)
    easel.shape(at([left + width / 2, foot - rise], 110, [-0.08, 0], [0, 1], [0.08, 0]), colour);
  for (let y = foot - rise + 14; nearness > 0.3 && y < foot - 16; y += 20) {
    for (let x = left + 9; x < left + width - 12; x += 15) {
      if (easel.between(0, 1) > 0.6)
        easel.box(x, y, 7, 9, nearness > 0.7 ? "#FFDC8AE0" : "#FFDC8A70");
    }
  }
}
