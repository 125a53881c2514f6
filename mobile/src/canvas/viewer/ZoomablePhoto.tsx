import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { MediaItem, Size } from "@wayflag/contract/media";
import { Photo } from "@/components/Photo";

const DOUBLE_TAP_ZOOM = 2.5;

interface Props {
  item: MediaItem;
  label: string;
  frame: Size;
  zoomed: boolean;
  onZoomedChange: (zoomed: boolean) => void;
}

export function ZoomablePhoto({ item, label, frame, zoomed, onZoomedChange }: Props): ReactNode {
  const [scale, x, y] = [useSharedValue(1), useSharedValue(0), useSharedValue(0)];
  const fits = [frame.width / item.width, frame.height / item.height];
  const shown = { width: item.width * Math.min(...fits), height: item.height * Math.min(...fits) };
  // A panorama can always be enlarged until it fills the screen.
  const largest = Math.max(5, Math.max(...fits) / Math.min(...fits));

  /** Keeps the photo's edges from coming inside the frame's. */
  function held(offset: number, side: keyof Size, atScale: number): number {
    "worklet";
    const slack = Math.max(0, (shown[side] * atScale - frame[side]) / 2);
    return clamp(offset, -slack, slack);
  }

  /** The offset that keeps the point under `focus` in place while the scale changes. */
  function around(focus: number, offset: number, side: keyof Size, next: number): number {
    "worklet";
    const fromCentre = focus - frame[side] / 2;
    return held(fromCentre - ((fromCentre - offset) * next) / scale.get(), side, next);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.get() * scaleChange, 1, largest);
      x.set(around(focalX, x.get(), "width", next));
      y.set(around(focalY, y.get(), "height", next));
      scale.set(next);
    })
    .onEnd(() => scheduleOnRN(onZoomedChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      x.set(held(x.get() + changeX, "width", scale.get()));
      y.set(held(y.get() + changeY, "height", scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const next = scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      x.set(withTiming(around(tap.x, x.get(), "width", next)));
      y.set(withTiming(around(tap.y, y.get(), "height", next)));
      scale.set(withTiming(next));
      scheduleOnRN(onZoomedChange, next > 1);
    });

  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.picture, shown, transform]}>
          <Photo item={item} size="full" label={label} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  picture: { pointerEvents: "none" },
});
