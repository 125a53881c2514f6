import { times, type Easel, type Point } from "./easel";
import { mix } from "./palettes";

/** Sky, stars, sun and clouds. Gives the sun's x, for its glitter on water. */
export function sky(easel: Easel, horizon: number, sunHeight: number): number {
  const { width, height, palette } = easel;
  easel.box(0, 0, width, height, {
    top: 0,
    bottom: horizon,
    colours: [palette.zenith, palette.sky, palette.horizon],
  });
  times(palette.starry ? 220 : 0, () => {
    const radius = easel.between(0.6, 2.2);
    easel.oval(easel.between(0, width), easel.between(0, horizon), radius, radius, "#FFFFFFB0");
  });
  const [x, y] = [width * easel.between(0.25, 0.75), horizon * (1 - sunHeight)];
  const radius = palette.starry ? 34 : easel.between(56, 92);
  for (const halo of [3.2, 2.2, 1.5])
    easel.oval(x, y, radius * halo, radius * halo, `${palette.sun}1C`);
  easel.oval(x, y, radius, radius, palette.sun);
  times(palette.starry ? 0 : 5, () => {
    const [left, top, length] = [
      easel.between(-100, width),
      horizon * easel.between(0.08, 0.6),
      easel.between(180, 420),
    ];
    easel.box(left, top, length, 22, `${palette.sun}50`, 11);
    easel.box(left + length * 0.3, top - 22, length * 0.45, 22, `${palette.sun}38`, 11);
  });
  return x;
}

/** A soft line across the picture. */
export function rolling(easel: Easel, level: number, rise: number): Point[] {
  const waves = times(3, (index) => ({
    pace: easel.between(3, 5.5) * (index + 1),
    start: easel.between(0, 7),
    size: rise / (index * 2 + 1),
  }));
  return times(121, (_, share) => [
    share * easel.width,
    waves.reduce((y, wave) => y + Math.sin(share * wave.pace + wave.start) * wave.size, level),
  ]);
}

export function rugged(
  easel: Easel,
  from: Point,
  to: Point,
  roughness: number,
  depth = 3,
): Point[] {
  if (depth === 0) return [from, to];
  const middle: Point = [
    (from[0] + to[0]) / 2 + easel.between(-roughness, roughness),
    (from[1] + to[1]) / 2 + easel.between(-roughness, roughness) / 2,
  ];
  return [
    ...rugged(easel, from, middle, roughness * 0.6, depth - 1),
    ...rugged(easel, middle, to, roughness * 0.6, depth - 1),
  ];
}

export function mountain(
  easel: Easel,
  x: number,
  foot: number,
  rise: number,
  colour: string,
): void {
  const { pen, palette } = easel;
  const spread = rise * easel.between(1.05, 1.4);
  const summit: Point = [x, foot - rise];
  const outline = [
    ...rugged(easel, [x - spread, foot], summit, rise / 9),
    ...rugged(easel, summit, [x + spread, foot], rise / 9),
  ];
  easel.shape(outline, {
    top: summit[1],
    bottom: foot,
    colours: [colour, colour, mix(colour, palette.horizon, 0.5)],
  });
  pen.save();
  pen.clip();
  const snowLine = times(25, (index, share): Point => [
    x - spread + share * spread * 2,
    foot - rise * (index % 2 ? easel.between(0.52, 0.64) : easel.between(0.66, 0.76)),
  ]);
  easel.shape(
    [...snowLine, [x + spread, 0], [x - spread, 0]],
    mix(palette.starry ? "#9DB8DA" : "#FFFFFF", palette.sky, 0.16),
  );
  easel.shape(
    [
      [x, 0],
      ...rugged(easel, summit, [x + spread * 0.2, foot], rise / 6),
      [x + spread * 2, foot],
      [x + spread * 2, 0],
    ],
    {
      top: summit[1],
      bottom: foot,
      colours: [`${palette.near}55`, `${palette.near}18`],
    },
  );
  pen.restore();
}

export function range(easel: Easel, foot: number, tallest: number): void {
  const centre = easel.between(0.35, 0.65);
  for (const [shift, size] of [
    [-0.5, 0.6],
    [0.52, 0.66],
    [0.25, 0.76],
    [-0.26, 0.7],
    [0, 1],
  ] as const) {
    mountain(
      easel,
      easel.width * (centre + shift),
      foot,
      tallest * size * easel.between(0.88, 1),
      easel.land(size * 0.3),
    );
  }
}

/** Water from the horizon down. `stillness` is how clearly it mirrors what is above. */
export function water(easel: Easel, horizon: number, sunX: number, stillness: number): void {
  const { pen, width, height, palette } = easel;
  easel.box(0, horizon, width, height, {
    top: horizon,
    bottom: height,
    colours: [
      mix(palette.water, palette.horizon, 0.5),
      palette.water,
      mix(palette.water, palette.near, 0.4),
    ],
  });
  pen.save();
  pen.globalAlpha = stillness;
  pen.setTransform(1, 0, 0, -1, 0, horizon * 2);
  pen.drawImage(pen.canvas, 0, 0, width, horizon, 0, 0, width, horizon);
  pen.restore();
  times(70, (index) => {
    const depth = easel.between(0.1, 1) ** 2;
    const length = easel.between(30, 90) + depth * 150;
    const x =
      index % 2 ? sunX + easel.between(-1, 1) * (30 + depth * 130) : easel.between(0, width);
    easel.box(
      x - length / 2,
      horizon + depth * (height - horizon),
      length,
      2 + depth * 4,
      `${palette.sun}${index % 2 ? "70" : "28"}`,
      3,
    );
  });
}
