import type { SkCanvas, SkFont, SkPicture } from "@shopify/react-native-skia";
import type { Colors } from "@/constants/theme";
import { boxAround, middleOf, type Box } from "../../map/boxes";
import { BANNER_WIDTH, flagBox, flagParts } from "../../map/flag-shape";
import type { Materials } from "./materials";
import { drawDisc, drawShape, drawWords, record, widthOf } from "./pen";
import { remembering } from "./remembering";

const KEPT_STAMPS = 800;
const LONGEST_NAME = 28;
const ORIGIN = { x: 0, y: 0 };

/** `top` is where the name's room starts, and `baseline` where it stands, from its point. */
const NAME_STYLES = {
  country: { size: 10, tone: "quiet", top: -9, baseline: 4 },
  town: { size: 10.5, tone: "quiet", top: -3, baseline: 14 },
  belowFlag: { size: 11.5, tone: "text", top: -3, baseline: 15 },
  besideFlag: { size: 11.5, tone: "text", top: -3, baseline: 6 },
  belowStop: { size: 11, tone: "text", top: 14, baseline: 24 },
  aboveStop: { size: 11, tone: "text", top: -28, baseline: -17 },
} as const;

export type NameStyle = keyof typeof NAME_STYLES;

/** A drawing around the point 0, 0, and the room that it takes. */
export interface Stamp {
  box: Box;
  picture: () => SkPicture;
}

export interface Stamps {
  name(text: string, style: NameStyle): Stamp;
  flag(posts: number, isPrivate: boolean): Stamp;
  cluster(posts: number, isPrivate: boolean): Stamp;
}

/** Most names find no room, so a stamp is drawn only when it is first used. */
function stamp(box: Box, draw: (canvas: SkCanvas) => void): Stamp {
  const bounds = boxAround(middleOf(box), box.width + 20, box.height + 20);
  let picture: SkPicture | undefined;
  return { box, picture: () => (picture ??= record(bounds, draw)) };
}

/** Inter lacks a few letters, which lose their accents here. */
function printable(name: string, font: SkFont): string {
  const inFont = (text: string): boolean => !font.getGlyphIDs(text).includes(0);
  const whole = inFont(name)
    ? name
    : [...name.normalize("NFD").replace(/[\u0300-\u036f]/g, "")].filter(inFont).join("");
  return whole.length > LONGEST_NAME ? `${whole.slice(0, LONGEST_NAME - 1).trimEnd()}…` : whole;
}

function shortCount(count: number): string {
  if (count < 1000) return `${count}`;
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

export function stampMaker({ font }: Materials, colors: Colors): Stamps {
  function name(given: string, style: NameStyle): Stamp {
    const { size, tone, top, baseline } = NAME_STYLES[style];
    const face = font("semibold", size);
    const text = printable(style === "country" ? given.toUpperCase() : given, face);
    const width = widthOf(text, face) + 8;
    const inks = [{ color: colors.land, stroke: 2.5, opacity: 0.85 }, { color: colors[tone] }];
    const middle = style === "besideFlag" ? width / 2 + 2 : 0;
    return stamp({ x: middle - width / 2, y: top, width, height: baseline + 5 - top }, (canvas) => {
      if (style === "town") drawDisc(canvas, 1.8, ...inks);
      drawWords(canvas, text, face, { x: middle, y: baseline, align: 0.5 }, ...inks);
    });
  }

  function flag(posts: number, isPrivate: boolean): Stamp {
    const [count, face, start] = [shortCount(posts), font("heavy", 9.5), isPrivate ? 12 : 4];
    const width = posts > 1 ? Math.ceil(start + widthOf(count, face) + 8) : BANNER_WIDTH;
    return stamp(flagBox(width), (canvas) => {
      for (const { path, color } of flagParts(isPrivate, width))
        drawShape(canvas, path, { color: colors[color] });
      const color = isPrivate ? colors.page : colors.white;
      if (posts > 1) drawWords(canvas, count, face, { x: start, y: -15 }, { color });
    });
  }

  function cluster(posts: number, isPrivate: boolean): Stamp {
    const count = shortCount(posts);
    const radius = 12.5 + count.length * 2;
    const [fill, rim] = isPrivate ? [colors.text, colors.page] : [colors.accentFill, colors.white];
    return stamp(boxAround(ORIGIN, radius * 2), (canvas) => {
      drawDisc(canvas, radius, { color: fill }, { color: rim, stroke: 2.5 });
      drawWords(canvas, count, font("heavy", 13), { x: 0, y: 4.7, align: 0.5 }, { color: rim });
    });
  }

  const kept = remembering<Stamp>(KEPT_STAMPS);
  return {
    name: (...given) => kept(`name ${given}`, () => name(...given)),
    flag: (...given) => kept(`flag ${given}`, () => flag(...given)),
    cluster: (...given) => kept(`cluster ${given}`, () => cluster(...given)),
  };
}
