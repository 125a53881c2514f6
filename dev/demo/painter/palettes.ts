export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  sun: string;
  /** Land fades from `near` to `far` with distance. */
  far: string;
  near: string;
  water: string;
  starry?: boolean;
}

export const PALETTES = {
  dawn: {
    zenith: "#6F8FC9",
    sky: "#F2B5B0",
    horizon: "#FFE3B8",
    sun: "#FFF6DC",
    far: "#A995C0",
    near: "#23284F",
    water: "#6D8DBF",
  },
  noon: {
    zenith: "#2483D1",
    sky: "#7CC4EE",
    horizon: "#DDF3F6",
    sun: "#FFFFF2",
    far: "#7FAFCF",
    near: "#12403F",
    water: "#1492B0",
  },
  gold: {
    zenith: "#E8694A",
    sky: "#F7A559",
    horizon: "#FFE29A",
    sun: "#FFF8DE",
    far: "#DD8465",
    near: "#3D1F33",
    water: "#2D6F86",
  },
  dusk: {
    zenith: "#2B2A68",
    sky: "#A8508C",
    horizon: "#FFA070",
    sun: "#FFE3B0",
    far: "#8A4F8E",
    near: "#17143A",
    water: "#3A3678",
  },
  night: {
    zenith: "#050B26",
    sky: "#112555",
    horizon: "#2F5D8C",
    sun: "#F4F1DE",
    far: "#2C4878",
    near: "#050A1C",
    water: "#0C1C40",
    starry: true,
  },
} satisfies Record<string, Palette>;

export type Light = keyof typeof PALETTES;

export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, start: number): number =>
    parseInt(colour.slice(start, start + 2), 16);
  const blended = [1, 3, 5].map((start) =>
    Math.round(channel(from, start) * (1 - share) + channel(to, start) * share),
  );
  return `#${Buffer.from(blended).toString("hex")}`;
}
