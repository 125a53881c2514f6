import type { SkPicture } from "@shopify/react-native-skia";
import { useCallback, useEffect, useState } from "react";
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore } from "zustand";
import type { Size } from "@wayflag/contract/media";
import { connection } from "@/lib/connection";
import type { Atlas } from "../../map/atlas";
import { worldSize, type Camera } from "../../map/camera";
import { areaSeen, type Area } from "./area";
import { fetchGround, hasGround } from "./ground";
import { record } from "./pen";
import { drawScene, type Scene } from "./scene";

/** A scene serves for this many points of panning, or half a zoom. */
const STRIDE = 192;
/** How far it reaches beyond the view, so that the next is ready before its edge shows. */
const MARGIN = 256;

/** Rounds the zoom down: names laid out there only move apart as the view comes closer. */
function stationOf({ x, y, zoom }: Camera): Camera {
  "worklet";
  const step = Math.floor(zoom * 2 + 1e-6) / 2;
  const stride = STRIDE / worldSize(step);
  return { x: Math.round(x / stride) * stride, y: Math.round(y / stride) * stride, zoom: step };
}

/**
 * The picture of each frame, drawn on the UI thread from a ready scene. Only when the camera
 * reaches another station does the JavaScript thread compose a new one, and React has no part.
 */
export function useFrames(
  atlas: Atlas,
  compose: (area: Area) => Scene,
  camera: DerivedValue<Camera>,
  size: Size,
): DerivedValue<SkPicture> {
  const scene = useSharedValue<Scene | null>(null);
  const [station] = useState(() => createStore<Camera | null>(() => null));
  const arrive = useCallback((next: Camera) => station.setState(next, true), [station]);

  useAnimatedReaction(
    () => stationOf(camera.get()),
    (next, last) => {
      if (next.x !== last?.x || next.y !== last.y || next.zoom !== last.zoom)
        scheduleOnRN(arrive, next);
    },
  );

  useEffect(() => {
    let [isCurrent, isDue] = [true, false];
    async function recompose(): Promise<void> {
      isDue = false;
      const at = station.getState();
      if (!isCurrent || !at) return;
      const area = areaSeen(at, size, MARGIN);
      scene.set(compose(area));
      if (hasGround(atlas, area)) return;
      await fetchGround(atlas, area);
      if (hasGround(atlas, area)) schedule();
    }
    // Stations that pass while the thread is busy are skipped.
    function schedule(): void {
      if (!isDue) setTimeout(() => void recompose());
      isDue = true;
    }
    schedule();
    const subscriptions = [station.subscribe(schedule), connection.subscribe(schedule)];
    return () => {
      isCurrent = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [atlas, compose, scene, size, station]);

  return useDerivedValue(() => {
    const [shown, from] = [scene.get(), camera.get()];
    return record({ x: 0, y: 0, width: size.width, height: size.height }, (canvas) => {
      if (shown) drawScene(canvas, shown, from, size);
    });
  });
}
