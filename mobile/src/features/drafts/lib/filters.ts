type Rgb = [red: number, green: number, blue: number];

/** A linear change to a colour whose channels run from 0 to 1. */
type Step = (colour: Rgb) => Rgb;

const eachChannel =
  (change: (level: number, channel: 0 | 1 | 2, colour: Rgb) => number): Step =>
  (colour) => [
    change(colour[0], 0, colour),
    change(colour[1], 1, colour),
    change(colour[2], 2, colour),
  ];

const weigh = ([red, green, blue]: Rgb, by: Rgb): number =>
  red * by[0] + green * by[1] + blue * by[2];

const gain = (...by: Rgb): Step => eachChannel((level, channel) => level * by[channel]);

/** Raises black to this colour, and leaves white alone. */
const lift = (...to: Rgb): Step =>
  eachChannel((level, channel) => level + (1 - level) * to[channel]);

const contrast = (amount: number): Step => eachChannel((level) => (level - 0.45) * amount + 0.45);

const saturation = (amount: number, grey: Rgb = [0.299, 0.587, 0.114]): Step =>
  eachChannel((level, _, colour) => level * amount + weigh(colour, grey) * (1 - amount));

const mix = (...rows: [Rgb, Rgb, Rgb]): Step =>
  eachChannel((_, channel, colour) => weigh(colour, rows[channel]));

/** Folds steps into Skia's 4×5 matrix, by what they do to black and to each primary. */
function matrixOf(steps: Step[]): number[] {
  const through = (...colour: Rgb): Rgb => steps.reduce((now, step) => step(now), colour);
  const black = through(0, 0, 0);
  const primaries = [through(1, 0, 0), through(0, 1, 0), through(0, 0, 1)];
  const row = (channel: 0 | 1 | 2): number[] => [
    ...primaries.map((primary) => primary[channel] - black[channel]),
    0,
    black[channel],
  ];
  return [...row(0), ...row(1), ...row(2), 0, 0, 0, 1, 0];
}

export interface Filter {
  /** Null for Original. */
  id: string | null;
  name: string;
  matrix: number[];
}

function filter(name: string, ...steps: Step[]): Filter {
  return { id: name.toLowerCase(), name, matrix: matrixOf(steps) };
}

const ORIGINAL: Filter = { ...filter("Original"), id: null };

export const FILTERS: Filter[] = [
  ORIGINAL,
  filter("Warm", saturation(1.05), gain(1.07, 0.99, 0.88), lift(0.025, 0.01, 0)),
  filter("Cool", saturation(0.95), gain(0.9, 1, 1.08), lift(0, 0.01, 0.04)),
  filter("Vivid", saturation(1.35), contrast(1.1)),
  filter("Airy", saturation(0.9), gain(1.08, 1.09, 1.1), lift(0.09, 0.1, 0.11)),
  filter("Golden", saturation(0.75), contrast(1.08), gain(1.1, 0.92, 0.72), lift(0.11, 0.08, 0.02)),
  filter(
    "Lagoon",
    mix([1.1, 0, -0.1], [0.02, 0.8, 0.18], [-0.14, 0.38, 0.72]),
    saturation(1.1),
    lift(0, 0.04, 0.05),
  ),
  filter("Forest", saturation(0.75), contrast(1.1), gain(0.89, 0.95, 0.87), lift(0.01, 0.04, 0.03)),
  filter("Dusk", saturation(0.92), gain(1.02, 0.92, 0.95), lift(0.06, 0.025, 0.11)),
  filter("Faded", saturation(0.62), gain(0.96, 0.94, 0.89), lift(0.13, 0.125, 0.125)),
  filter("Sepia", saturation(0), gain(1.08, 0.96, 0.78), lift(0.08, 0.04, 0.02)),
  filter("Mono", saturation(0), lift(0.04, 0.04, 0.04)),
  // Weighted to red, like the glass that darkens skies on black-and-white film.
  filter("Noir", saturation(0, [0.55, 0.42, 0.03]), contrast(1.35)),
];

export function filterOf(id: string | null): Filter {
  return FILTERS.find((candidate) => candidate.id === id) ?? ORIGINAL;
}
