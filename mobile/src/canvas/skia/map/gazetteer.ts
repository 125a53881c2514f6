import { MAIN_LABELS_ZOOM, type MapLabel } from "@wayflag/contract/map/labels";
import { project, tileName, type Point } from "@wayflag/contract/map/tiles";
import type { Atlas } from "../../map/atlas";
import { copiesIn, tilesOver, type Area } from "./area";
import { remembering } from "./remembering";

/** From here on a country is far larger than the view, and its name would seem to be a town's. */
const COUNTRIES_UNNAMED_ZOOM = 9;

export interface LocatedLabel extends Point {
  label: MapLabel;
}

/** The labels that an area's zoom may show, the most important first. */
export type Gazetteer = (area: Area) => LocatedLabel[];

const locate = (label: MapLabel): LocatedLabel => ({ ...project(label), label });

export function openGazetteer(atlas: Atlas): Gazetteer {
  const main = atlas.mainLabels.map(locate);
  const townsByTile = remembering<LocatedLabel[]>(6);

  function smallTowns(area: Area): LocatedLabel[][] {
    return tilesOver(area)
      .filter(({ tile }) => atlas.has(tile))
      .map(({ tile }) => townsByTile(tileName(tile), () => atlas.smallTownsOf(tile).map(locate)));
  }

  return (area) => {
    // Close up there is little on the map but names, so those of the next zoom come early.
    const isClose = area.zoom >= MAIN_LABELS_ZOOM + 1;
    const upTo = isClose ? area.zoom + 1 : area.zoom;
    const shows = ({ label }: LocatedLabel): boolean =>
      label.zoom <= upTo && (label.kind === "town" || area.zoom < COUNTRIES_UNNAMED_ZOOM);
    return [main, ...(isClose ? smallTowns(area) : [])]
      .flatMap((labels) => copiesIn(area, labels.filter(shows)))
      .sort((a, b) => b.label.population - a.label.population);
  };
}
