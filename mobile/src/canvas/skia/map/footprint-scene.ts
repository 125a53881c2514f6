import { PixelRatio } from "react-native";
import type { Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import type { Colors } from "@/constants/theme";
import { gapBetween, middleOf, moved } from "../../map/boxes";
import { onScreen, type Camera } from "../../map/camera";
import { isPrivate, visitedCountries } from "../../map/flags";
import type { MapFlag } from "../../map/types";
import type { Area } from "./area";
import { clusterFlags, type Marker } from "./clusters";
import { groundPainter } from "./ground";
import { AT_FLAG, Layout } from "./layout";
import type { Materials } from "./materials";
import type { Scene } from "./scene";
import { stampMaker, type Stamp } from "./stamps";

const CLUSTER_RADIUS = 40;
const TAP_REACH = 28;

export interface FootprintScenes<Flag> {
  compose(area: Area): Scene;
  /** Looks among the markers that were composed last. */
  markerAt(tap: Point, camera: Camera, size: Size): Marker<Flag> | undefined;
}

/** Lays out the Map tab: markers first, then the names of flags, then towns and countries. */
export function footprintScenes<Flag extends MapFlag>(
  materials: Materials,
  colors: Colors,
  flags: Flag[],
): FootprintScenes<Flag> {
  const paintGround = groundPainter(materials.atlas, colors, visitedCountries(flags));
  const markersIn = clusterFlags(flags, CLUSTER_RADIUS);
  const stamps = stampMaker(materials, colors);
  const stampOf = (marker: Marker<Flag>): Stamp =>
    stamps[marker.flag ? "flag" : "cluster"](marker.posts, isPrivate(marker));
  let markers: Marker<Flag>[] = [];

  return {
    compose(area) {
      markers = markersIn(area);
      const layout = new Layout(area, stamps);
      for (const marker of markers) layout.put(stampOf(marker), marker);
      for (const marker of markers)
        if (marker.flag) layout.putName(marker.flag.name, AT_FLAG, marker);
      layout.putLabels(materials.gazetteer(area));
      return { colors, density: PixelRatio.get(), patches: paintGround(area), marks: layout.marks };
    },
    markerAt(tap, camera, size) {
      const gapTo = (marker: Marker<Flag>): number =>
        gapBetween(tap, middleOf(moved(stampOf(marker).box, onScreen(marker, camera, size))));
      return markers
        .filter((marker) => gapTo(marker) <= TAP_REACH)
        .sort((a, b) => gapTo(a) - gapTo(b))[0];
    },
  };
}
