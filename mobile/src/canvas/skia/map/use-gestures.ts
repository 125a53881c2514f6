import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@wayflag/contract/map/tiles";
import type { Size } from "@wayflag/contract/media";
import { panned, zoomed, type Camera } from "../../map/camera";
import { FLIGHT_MS, GLIDE_MS, type Steering } from "./use-steering";

/** A cubic ease-out starts at three times its mean speed, so this leaves at the finger's speed. */
const GLIDE_SECONDS = GLIDE_MS / 1000 / 3;
/** In points a second. Below the slowest, the finger was put down, not flung. */
const FLING = { slowest: 120, fastest: 4000 };

export function useGestures(
  { current, destination, jumpTo, flyTo }: Steering,
  size: Size,
  onTap: (tap: Point, camera: Camera) => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(6)
    .onBegin(() => jumpTo(current()))
    .onChange(({ changeX, changeY }) => jumpTo(panned(current(), changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      const speed = Math.hypot(velocityX, velocityY);
      if (speed < FLING.slowest) return;
      const seconds = GLIDE_SECONDS * Math.min(1, FLING.fastest / speed);
      flyTo(panned(current(), velocityX * seconds, velocityY * seconds), GLIDE_MS);
    });

  // In a browser the pinch's own focal point is measured from the window, not from the view.
  const focus = useSharedValue({ x: size.width / 2, y: size.height / 2 });
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [one, other] }) => {
      if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      if (scaleChange > 0) jumpTo(zoomed(current(), Math.log2(scaleChange), focus.get(), size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(30)
    .onStart(({ x, y }) => flyTo(zoomed(destination(), 1, { x, y }, size), FLIGHT_MS));

  const tap = Gesture.Tap()
    .maxDistance(10)
    .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }, current()));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
