import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { PILL_RADIUS, SCHEMES } from "@/constants/theme";
import type { Lens, Point } from "../lib/viewfinder";

const RING_SIZE = 68;
const RING_SHOWN_MS = 900;

/** Tap to focus and pinch to zoom, where the camera can. */
export function LensGestures({ lens: { focusAt, zoom } }: { lens: Lens }): ReactNode {
  const pinch = useRef<{ spread: number; zoom: number }>(undefined);
  const [ring, setRing] = useState<Point>();

  useEffect(() => {
    if (!ring) return;
    const timer = setTimeout(() => setRing(undefined), RING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [ring]);

  function move({ nativeEvent }: GestureResponderEvent): void {
    const [one, other] = nativeEvent.touches;
    if (!one || !other || !zoom) return;
    const spread = Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
    pinch.current ??= { spread, zoom: zoom.get() };
    const wanted = (pinch.current.zoom * spread) / pinch.current.spread;
    zoom.set(Math.min(zoom.max, Math.max(zoom.min, wanted)));
  }

  function release({ nativeEvent }: GestureResponderEvent): void {
    if (pinch.current || !focusAt) return;
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    focusAt(point);
    setRing(point);
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => (pinch.current = undefined)}
      onResponderMove={move}
      onResponderRelease={release}
      style={styles.surface}
    >
      {ring && <View style={[styles.ring, { left: ring.x, top: ring.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute", inset: 0, touchAction: "none" },
  ring: {
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: SCHEMES.black.white,
    pointerEvents: "none",
  },
});
