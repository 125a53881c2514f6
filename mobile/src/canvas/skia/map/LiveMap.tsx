import { Canvas, Picture } from "@shopify/react-native-skia";
import { useEffect, useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { scheduleOnUI } from "react-native-worklets";
import { project, type Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import { useColors } from "@/lib/theme";
import { gapBetween } from "../../map/boxes";
import {
  CLOSEST_ZOOM,
  framing,
  gathered,
  heldInWorld,
  nearestCopy,
  panned,
  zoomed,
  type Camera,
  type Margins,
} from "../../map/camera";
import type { MapControls, MapFlag } from "../../map/types";
import { watchWheel } from "./device/wheel";
import { footprintScenes } from "./footprint-scene";
import type { Materials } from "./materials";
import { useFrames } from "./use-frames";
import { useGestures } from "./use-gestures";
import { FLIGHT_MS, GLIDE_MS, useSteering } from "./use-steering";

/** A lone flag is shown with its country around it. */
const OPENING_ZOOM = 5.5;
const WITHOUT_FLAGS = { ...project({ lat: 10, lng: 12 }), zoom: 2 };

interface Props<Flag> {
  materials: Materials;
  flags: Flag[];
  size: Size;
  /** What the screen's own controls cover. */
  margins: Margins;
  /** False takes the canvas away, and keeps the view's position. */
  drawing: boolean;
  /** For a flag, or a cluster that can't be split. */
  onOpen: (flags: Flag[]) => void;
  ref: Ref<MapControls>;
}

export function LiveMap<Flag extends MapFlag>({
  materials,
  flags,
  size,
  margins,
  drawing,
  onOpen,
  ref,
}: Props<Flag>): ReactNode {
  const colors = useColors();
  const scenes = useMemo(
    () => footprintScenes(materials, colors, flags),
    [materials, colors, flags],
  );
  const home = useMemo(() => {
    const points = gathered(flags.map(project));
    const framed = points.length > 0 ? framing(points, size, margins, OPENING_ZOOM) : WITHOUT_FLAGS;
    return heldInWorld(framed, size);
  }, [flags, size, margins]);
  const steering = useSteering(home, size);
  const { current, destination, jumpTo, flyTo } = steering;
  const frame = useFrames(materials.atlas, scenes.compose, steering.camera, size);

  // A view that the member chose stays, unless there is a new flag to show.
  const before = useRef({ home, count: flags.length });
  useEffect(() => {
    const [view, last] = [destination(), before.current];
    const isUntouched = view.zoom === last.home.zoom && gapBetween(view, last.home) === 0;
    if (isUntouched || flags.length > last.count) scheduleOnUI(jumpTo, home);
    before.current = { home, count: flags.length };
  }, [home, flags.length, destination, jumpTo]);

  const surface = useRef<View>(null);
  useEffect(
    () => watchWheel(surface.current, (change, at) => jumpTo(zoomed(current(), change, at, size))),
    [current, jumpTo, size],
  );

  useImperativeHandle(ref, () => ({
    zoomBy(change) {
      const middle = { x: size.width / 2, y: size.height / 2 };
      scheduleOnUI(flyTo, zoomed(destination(), change, middle, size), FLIGHT_MS);
    },
    panBy: (east, south) =>
      scheduleOnUI(() => {
        "worklet";
        flyTo(panned(destination(), -east, -south), FLIGHT_MS);
      }),
    showAllFlags: () => scheduleOnUI(flyTo, nearestCopy(home, current().x), GLIDE_MS),
  }));

  function tap(at: Point, camera: Camera): void {
    const marker = scenes.markerAt(at, camera, size);
    if (!marker) return;
    const splitsAt = marker.splitsAt();
    if (splitsAt === undefined) return onOpen(marker.flags());
    const closest = Math.min(CLOSEST_ZOOM, splitsAt + 2);
    const framed = framing(marker.flags().map(project), size, margins, closest);
    const target = { ...framed, zoom: Math.max(splitsAt, framed.zoom) };
    scheduleOnUI(flyTo, nearestCopy(target, marker.x), GLIDE_MS);
  }
  const gestures = useGestures(steering, size, tap);

  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={size}>
          <View ref={surface} style={size}>
            {drawing && (
              <Canvas colorSpace="srgb" style={styles.canvas}>
                <Picture picture={frame} />
              </Canvas>
            )}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
