import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { PHOTO_SHADE, PILL_RADIUS, SCHEMES } from "@/constants/theme";

/** Darkens the viewfinder for a moment, once, as a shutter does. */
export function Blink(): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0.85));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(opacity, { toValue: 0, duration: 220, useNativeDriver }).start();
  }, [opacity]);
  return <Animated.View style={[styles.over, styles.blink, { opacity }]} />;
}

/** Large enough for someone who has stepped into the picture. */
export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactNode {
  return (
    <View style={styles.over}>
      <View role="timer" aria-live="assertive" style={styles.disc}>
        <Text variant="display" tone="white" allowFontScaling={false} style={styles.figure}>
          {secondsLeft}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  over: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  blink: { backgroundColor: SCHEMES.black.page },
  disc: {
    width: 124,
    height: 124,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
    backgroundColor: PHOTO_SHADE,
  },
  figure: { fontSize: 72, lineHeight: 86 },
});
