import { Skia, type SkCanvas } from "@shopify/react-native-skia";
import { distanceKm, type Position } from "@wayflag/contract/geo";
import type { MapLabel } from "@wayflag/contract/map/labels";
import { project, type Point } from "@wayflag/contract/map/tiles";
import { SCHEMES, type Colors, type Scheme } from "@/constants/theme";
import { boxAround, gapBetween, moved, type Box } from "../../map/boxes";
import { CLOSEST_ZOOM, panned } from "../../map/camera";
import { flagBox } from "../../map/flag-shape";
import { badgeBox, scaleBox, type StillPlan } from "../../map/still-plan";
import { areaSeen, type Area } from "./area";
import type { LocatedLabel } from "./gazetteer";
import { awaitGround, groundPainter, hasGround } from "./ground";
import { AT_FLAG, AT_STOP, Layout } from "./layout";
import type { Materials } from "./materials";
import { drawPng, drawShape, drawWords } from "./pen";
import { drawScene } from "./scene";
import { stampMaker } from "./stamps";

const LINE_STEP = 8;

/** About 15 km each way, at the zoom that has every town. */
const townSearchAround = ({ x, y }: Point): Area =>
  areaSeen({ x, y, zoom: CLOSEST_ZOOM }, { width: 1000, height: 1000 });

/** A cautious guess: 5 km for a city of a million. */
const radiusKm = ({ population }: MapLabel): number => Math.max(0.3, Math.sqrt(population) / 200);

interface Sheet {
  canvas: SkCanvas;
  materials: Materials;
  colors: Colors;
  density: number;
  plan: StillPlan;
  area: Area;
}

function alongRoute({ points }: StillPlan): Box[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const steps = Math.floor(gapBetween(from, to) / LINE_STEP);
    return Array.from({ length: steps }, (_, step) => {
      const [x, y] = [(to.x - from.x) * (step / steps), (to.y - from.y) * (step / steps)];
      return moved(boxAround(from, 2), { x, y });
    });
  });
}

/** The town, however small, that all of these stops lie in. */
function townHolding({ gazetteer }: Materials, stops: Position[]): MapLabel | undefined {
  const [first] = stops;
  if (!first) return undefined;
  return gazetteer(townSearchAround(project(first)))
    .map(({ label }) => label)
    .filter((town) => stops.every((stop) => distanceKm(stop, town) <= radiusKm(town)))
    .sort((a, b) => distanceKm(first, a) - distanceKm(first, b))[0];
}

function drawLand({ canvas, materials, colors, density, plan, area }: Sheet): void {
  const { stops, camera, size, points, badges } = plan;
  const isRoute = badges.length > 0;
  const stamps = stampMaker(materials, colors);
  const layout = new Layout(area, stamps);
  layout.reserve([scaleBox(plan)]);
  if (isRoute) layout.reserve([...badges.map(badgeBox), ...alongRoute(plan)]);
  else layout.reserve(points.map((point) => moved(flagBox(), point)));

  for (const { x, y } of isRoute ? badges : points) {
    const here = stops.filter((_, index) => points[index]?.x === x && points[index].y === y);
    const town = townHolding(materials, here);
    const spot = panned(camera, size.width / 2 - x, size.height / 2 - y);
    if (town) layout.putName(town.name, isRoute ? AT_STOP : AT_FLAG, spot);
  }
  layout.putLabels(materials.gazetteer(area));

  const patches = groundPainter(materials.atlas, colors, new Set())(area);
  drawScene(canvas, { colors, density, patches, marks: layout.marks }, camera, size);
}

/** Squared paper, with squares as long as the scale bar, the town's name and an arrow for north. */
function drawCloseUp({ canvas, materials, colors, plan, area }: Sheet): void {
  const { camera, size, scale } = plan;
  const { x: left, y: top, height } = scaleBox(plan);
  const lines: string[] = [];
  for (let x = left; x < size.width; x += scale.length) lines.push(`M${x} 0V${size.height}`);
  for (let y = top + height; y > 0; y -= scale.length) lines.push(`M0 ${y}H${size.width}`);
  canvas.drawColor(Skia.Color(colors.land));
  drawShape(canvas, lines.join(""), { color: colors.border, stroke: 0.75, opacity: 0.5 });

  const inks = [{ color: colors.land, stroke: 6 }, { color: colors.quiet }];
  const font = materials.font("semibold", 11.5);
  drawShape(canvas, `M${size.width - 18} 10l5 13-5-3-5 3z`, ...inks);
  drawWords(canvas, "N", font, { x: size.width - 28, y: 21, align: 1 }, ...inks);

  const remoteness = (town: LocatedLabel): number =>
    gapBetween(town, camera) / Math.sqrt(town.label.population + 500);
  const [town] = materials.gazetteer(area).sort((a, b) => remoteness(a) - remoteness(b));
  if (town) drawWords(canvas, `Around ${town.label.name}`, font, { x: left + 4, y: 21 }, ...inks);
}

/** What lies under a still map's stops. `isCoarse` says that its own tiles didn't arrive. */
export async function drawStillGround(
  materials: Materials,
  plan: StillPlan,
  scheme: Scheme,
  density: number,
): Promise<{ uri: string; isCoarse: boolean }> {
  const { camera, size, isCloseUp } = plan;
  const area = isCloseUp ? townSearchAround(camera) : areaSeen(camera, size);
  await awaitGround(materials.atlas, area);
  const draw = isCloseUp ? drawCloseUp : drawLand;
  return {
    uri: drawPng(size, density, (canvas) =>
      draw({ canvas, materials, colors: SCHEMES[scheme], density, plan, area }),
    ),
    isCoarse: !hasGround(materials.atlas, area),
  };
}
