import { useMemo } from "react";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";
import type { Size } from "@wayflag/contract/media";
import { between, heldInWorld, type Camera } from "../../map/camera";

export const FLIGHT_MS = 350;
export const GLIDE_MS = 900;

/** Moves the camera without React. Its functions are worklets. */
export interface Steering {
  camera: DerivedValue<Camera>;
  /** Unlike `camera`, this has the changes made since the last frame. */
  current: () => Camera;
  /** Where the camera will come to rest. */
  destination: () => Camera;
  jumpTo: (camera: Camera) => void;
  flyTo: (camera: Camera, duration: number) => void;
}

export function useSteering(start: Camera, size: Size): Steering {
  const flight = useSharedValue({ from: start, to: start });
  const progress = useSharedValue(1);
  const camera = useDerivedValue(() => between(flight.get().from, flight.get().to, progress.get()));

  return useMemo(() => {
    const current = (): Camera => {
      "worklet";
      return between(flight.get().from, flight.get().to, progress.get());
    };
    const destination = (): Camera => {
      "worklet";
      return flight.get().to;
    };
    const jumpTo = (target: Camera): void => {
      "worklet";
      const to = heldInWorld(target, size);
      flight.set({ from: to, to });
      progress.set(1);
    };
    const flyTo = (target: Camera, duration: number): void => {
      "worklet";
      flight.set({ from: current(), to: heldInWorld(target, size) });
      progress.set(0);
      progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
    };
    return { camera, current, destination, jumpTo, flyTo };
  }, [camera, flight, progress, size]);
}
