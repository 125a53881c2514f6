import { ClipOp, Skia, type SkCanvas } from "@shopify/react-native-skia";
import { project } from "@wayflag/contract/map/tiles";
import { FLAG_MARK } from "@/constants/brand";
import { SCHEMES } from "@/constants/theme";
import { framing, gathered, heldInWorld, type Camera } from "../../map/camera";
import { visitedCountries } from "../../map/flags";
import type { MapFlag } from "../../map/types";
import { areaSeen } from "./area";
import { clusterFlags } from "./clusters";
import { setLine } from "./device/lettering";
import { awaitGround, groundPainter } from "./ground";
import { AT_FLAG, Layout } from "./layout";
import type { Materials } from "./materials";
import { drawPng, drawShape, drawWords, widthOf } from "./pen";
import { drawScene } from "./scene";
import { stampMaker } from "./stamps";

/** In points, at two pixels each: 1080 × 1350. */
const PAGE = { width: 540, height: 675 };
const DENSITY = 2;
const EDGE = 32;
const MAP = { x: 16, y: 116, width: 508, height: 440 };
const MAP_MARGINS = { top: 60, right: 48, bottom: 44, left: 44 };
const CLOSEST = 7;

/** Flags that would hide each other become one. Hundreds stand wider apart, or they'd hide the map. */
const spacingFor = (flags: MapFlag[]): number => Math.min(26, 8 + flags.length / 12);

// A light map in a dark frame, whichever scheme the member uses.
const { light: MAP_COLORS, dark: FRAME } = SCHEMES;

export interface Poster {
  name: string;
  flags: MapFlag[];
  counters: { value: string; label: string }[];
}

function cameraFor(flags: MapFlag[]): Camera {
  const whole = { x: 0.53, y: 0.4, zoom: 0 };
  const points = gathered(flags.map(project));
  return heldInWorld(points.length > 0 ? framing(points, MAP, MAP_MARGINS, CLOSEST) : whole, MAP);
}

function drawMap(canvas: SkCanvas, materials: Materials, flags: MapFlag[], camera: Camera): void {
  const area = areaSeen(camera, MAP);
  const stamps = stampMaker(materials, MAP_COLORS);
  const markers = clusterFlags(flags, spacingFor(flags))(area);
  const layout = new Layout(area, stamps);
  for (const marker of markers) layout.put(stamps.flag(1, false), marker);
  for (const marker of markers) {
    const [busiest] = marker.flags().sort((a, b) => b.posts - a.posts);
    if (busiest) layout.putName(busiest.name, AT_FLAG, marker);
  }
  layout.putLabels(materials.gazetteer(area));
  const patches = groundPainter(materials.atlas, MAP_COLORS, visitedCountries(flags))(area);
  const scene = { colors: MAP_COLORS, density: DENSITY, patches, marks: layout.marks };

  canvas.save();
  canvas.clipRRect({ rect: MAP, rx: 22, ry: 22 }, ClipOp.Intersect, true);
  canvas.translate(MAP.x, MAP.y);
  drawScene(canvas, scene, camera, MAP);
  canvas.restore();
}

function drawHeading(canvas: SkCanvas, { font, typefaces }: Materials, name: string): void {
  const color = FRAME.accent;
  drawWords(canvas, "Footprints of", font("semibold", 17), { x: EDGE, y: 46 }, { color });

  const line = setLine(name, { typeface: typefaces.heavy, size: 38, color: FRAME.white });
  const scale = Math.min(1, (PAGE.width - 2 * EDGE) / line.width);
  canvas.save();
  canvas.translate(EDGE, 90);
  canvas.scale(scale, scale);
  line.draw(canvas);
  canvas.restore();
}

function drawWordmark(canvas: SkCanvas, { font }: Materials): void {
  const [word, face] = ["Wayflag", font("heavy", 20)];
  canvas.save();
  canvas.translate(PAGE.width - EDGE - widthOf(word, face) - 28, 27);
  drawShape(canvas, FLAG_MARK, { color: FRAME.accent });
  drawWords(canvas, word, face, { x: 28, y: 19 }, { color: FRAME.white });
  canvas.restore();
}

function drawCounters(canvas: SkCanvas, { font }: Materials, counters: Poster["counters"]): void {
  const column = MAP.width / counters.length;
  counters.forEach(({ value, label }, index) => {
    const left = MAP.x + column * index;
    const centred = { x: left + column / 2, align: 0.5 };
    if (index > 0) drawShape(canvas, `M${left} 586v60`, { color: FRAME.hairline, stroke: 1.5 });
    drawWords(canvas, value, font("heavy", 42), { ...centred, y: 618 }, { color: FRAME.white });
    drawWords(canvas, label, font("semibold", 17), { ...centred, y: 646 }, { color: FRAME.quiet });
  });
}

/** The picture that a member shares, as a PNG in a data URI. */
export async function drawPoster(
  materials: Materials,
  { name, flags, counters }: Poster,
): Promise<string> {
  const camera = cameraFor(flags);
  await awaitGround(materials.atlas, areaSeen(camera, MAP));
  return drawPng(PAGE, DENSITY, (canvas) => {
    canvas.drawColor(Skia.Color(FRAME.page));
    drawHeading(canvas, materials, name);
    drawWordmark(canvas, materials);
    drawMap(canvas, materials, flags, camera);
    drawCounters(canvas, materials, counters);
  });
}
