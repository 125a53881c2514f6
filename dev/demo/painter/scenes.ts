import { times, type Easel, type Point } from "./easel";
import { acacia, balloon, lighthouse, palm, pine, sailboat, tower } from "./figures";
import { mix } from "./palettes";
import { range, rolling, rugged, sky, water } from "./terrain";

function forest(easel: Easel, level: number, nearness: number, treeSize: number): void {
  const line = rolling(easel, level, treeSize / 4);
  easel.below(line, easel.land(nearness));
  for (const foot of line) {
    if (easel.between(0, treeSize) < 45)
      pine(easel, foot, treeSize * easel.between(0.55, 1.15), easel.land(nearness));
  }
}

function peaks(easel: Easel): void {
  const { height } = easel;
  sky(easel, height * 0.7, 0.66);
  range(easel, height * 0.8, height * 0.6);
  times(3, (_, share) =>
    forest(easel, height * (0.76 + share * 0.2), 0.5 + share * 0.5, 50 + share * 130),
  );
}

function shore(easel: Easel, horizon: number, sunX: number, tallest: number): void {
  range(easel, horizon, tallest);
  forest(easel, horizon - 12, 0.7, 44);
  water(easel, horizon, sunX, 0.5);
  forest(easel, easel.height + 20, 1, 210);
}

function lake(easel: Easel): void {
  const horizon = easel.height * 0.6;
  shore(easel, horizon, sky(easel, horizon, 0.68), easel.height * 0.44);
}

function aurora(easel: Easel): void {
  const horizon = easel.height * 0.7;
  const moonX = sky(easel, horizon, 0.85);
  for (const [level, glow] of [
    [0.36, "#3FD9C8"],
    [0.56, "#5CF59A"],
  ] as const) {
    const [pace, start] = [easel.between(3.5, 6.5), easel.between(0, 7)];
    for (let x = 0; x < easel.width; x += 3) {
      const bottom =
        horizon *
        (level + Math.sin((x / easel.width) * pace + start) * 0.14 + Math.sin(x / 70) * 0.012);
      const top = bottom - horizon * easel.between(0.32, 0.42);
      easel.box(x, top, 3, bottom - top, {
        top,
        bottom,
        colours: ["#A45CF000", "#8A6CF028", `${glow}40`, `${glow}78`, `${glow}C0`, `${glow}00`],
      });
    }
  }
  shore(easel, horizon, moonX, easel.height * 0.22);
}

function coast(easel: Easel): void {
  const { width, height } = easel;
  const horizon = height * 0.56;
  water(easel, horizon, sky(easel, horizon, easel.between(0.2, 0.45)), 0.12);
  times(2, (index) =>
    sailboat(
      easel,
      [width * easel.between(0.62, 0.92), horizon + 50 + index * 170],
      60 + index * 80,
    ),
  );
  times(3, (index, share) => {
    const edge: Point = [width * (0.46 - share * 0.26), height * (0.5 + share * share * 0.24)];
    const foot = horizon + 16 + share * height * 0.48;
    const face = rugged(easel, edge, [edge[0] + 70 + share * 200, foot], 16 + share * 40, 4);
    if (index === 1) lighthouse(easel, [edge[0] - 90, edge[1] - 16], height * 0.27);
    easel.box(-20, foot - 6, edge[0] + 130 + share * 200, 11, "#FFFFFF90", 6);
    easel.shape(
      [...rugged(easel, [0, edge[1] - 70], edge, 18), ...face, [0, foot]],
      easel.land(0.2 + share * 0.8),
    );
  });
}

function palms(easel: Easel): void {
  const { width, height, palette } = easel;
  const horizon = height * 0.6;
  const sunX = sky(easel, horizon, easel.between(0.18, 0.4));
  times(3, (_, share) =>
    easel.oval(
      width * easel.between(0.65, 1),
      horizon + 10,
      easel.between(110, 220),
      easel.between(50, 110),
      easel.land(0.1 + share * 0.3),
    ),
  );
  water(easel, horizon, sunX, 0.2);
  sailboat(easel, [width * easel.between(0.5, 0.8), horizon + 80], 90);
  const tide = rolling(easel, height * 0.88, 26);
  easel.below(
    tide.map(([x, y]) => [x, y - 14]),
    "#FFFFFFA0",
  );
  easel.below(tide, mix("#F3D9A4", palette.far, 0.35));
  times(3, (index) =>
    palm(
      easel,
      [width * (0.05 + index * 0.07), height * 1.02],
      height * easel.between(0.48, 0.78),
      index * 0.17 - 0.02,
    ),
  );
}

function desert(easel: Easel): void {
  const { width, height, palette } = easel;
  const horizon = height * 0.68;
  const sand = (nearness: number): string =>
    mix(easel.land(nearness), "#E0702F", palette.starry ? 0.1 : 0.5 - nearness * 0.25);
  sky(easel, horizon, easel.between(0.4, 0.6));
  times(4, (index, share) => {
    const x = width * ((index * 0.41 + easel.between(0.05, 0.2)) % 1);
    const [half, top] = [easel.between(50, 140), horizon - height * (0.13 + share * 0.17)];
    const shoulder = (top + horizon * 1.4) / 2.4;
    const flank = (side: number): Point[] => [
      ...rugged(easel, [x + side * half, top], [x + side * (half + 22), shoulder], 12),
      [x + side * (half + 260), horizon + 50],
    ];
    easel.shape([...flank(-1).reverse(), ...flank(1)], sand(share * 0.4));
    easel.pen.save();
    easel.pen.clip();
    easel.shape(
      [
        ...rugged(easel, [x + half * 0.3, top], [x + half * 0.9, horizon + 50], 22),
        [width * 2, horizon + 50],
        [width * 2, top],
      ],
      `${palette.near}38`,
    );
    easel.pen.restore();
  });
  times(4, (_, share) => {
    const level = horizon + share * height * 0.24;
    easel.below(rolling(easel, level, 12 + share * 36), {
      top: level - 40,
      bottom: level + 170,
      colours: [sand(share * 0.75), sand(0.25 + share * 0.75)],
    });
  });
}

function skyline(easel: Easel): void {
  const { width, height } = easel;
  const horizon = height * 0.72;
  const sunX = sky(easel, horizon, easel.between(0.55, 0.72));
  times(3, (_, share) => {
    const centre = easel.between(0.3, 0.7);
    for (let left = -20; left < width;) {
      const breadth = easel.between(52, 108);
      const downtown = 1 - Math.abs(left / width - centre);
      tower(
        easel,
        left,
        horizon,
        breadth,
        height * easel.between(0.2, 0.54) * downtown * (1 - share * 0.45),
        0.05 + share * 0.9,
      );
      left += breadth + easel.between(-4, 8);
    }
  });
  water(easel, horizon, sunX, 0.42);
  sailboat(easel, [width * easel.between(0.55, 0.9), height * 0.88], 110);
}

function hills(easel: Easel): void {
  const { width, height, palette } = easel;
  sky(easel, height * 0.6, 0.22);
  times(5, (_, share) => {
    const level = height * (0.56 + share * 0.34);
    const line = rolling(easel, level, 26 + share * 22);
    const colour = mix(easel.land(share * 0.9), "#6E9B3C", 0.12 + share * 0.2);
    const grove = Math.floor(easel.between(8, 90));
    for (const [x, y] of line.slice(grove, grove + 20).filter((_point, index) => index % 4 === 0)) {
      easel.oval(
        x,
        y - 12 - share * 44,
        4 + share * 10,
        18 + share * 56,
        easel.land(0.25 + share * 0.75),
      );
    }
    easel.below(line, {
      top: level - 40,
      bottom: level + 240,
      colours: [colour, mix(colour, palette.horizon, 0.45 - share * 0.4)],
    });
  });
  ["#2F6F8F", "#E9A23B", "#9A3F63", "#2E7355", "#D6482A"].forEach((colour, index) =>
    balloon(
      easel,
      [
        width * (((index * 0.37) % 0.85) + easel.between(0.06, 0.12)),
        height * easel.between(0.15, 0.38),
      ],
      20 + index * 16,
      colour,
    ),
  );
}

function savanna(easel: Easel): void {
  const { width, height } = easel;
  sky(easel, height * 0.76, 0.24);
  times(4, (_, share) => {
    const level = height * (0.72 + share * 0.2);
    const colour = easel.land(0.1 + share * 0.9);
    easel.below(rolling(easel, level, 26 - share * 18), colour);
    if (share > 0)
      acacia(
        easel,
        [width * (((share * 1.3) % 1) + easel.between(-0.05, 0.1)), level + 14],
        height * share * share * 0.4 + 40,
        colour,
      );
  });
}

export const SCENES = { peaks, lake, aurora, coast, palms, desert, skyline, hills, savanna };
