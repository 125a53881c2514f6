import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { useColors } from "@/lib/theme";

/** One grey shape of a skeleton. */
export function Bone(shape: ViewStyle): ReactNode {
  return <View style={[{ backgroundColor: useColors().hairline, borderRadius: 8 }, shape]} />;
}

/** Pulses the bones inside it while their content loads. */
export function Loading({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0.4));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== "web" });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.9), fadeTo(0.4)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[{ opacity }, style]}>
      {children}
    </Animated.View>
  );
}

export function RowsLoading({ count = 3 }: { count?: number }): ReactNode {
  return (
    <Loading style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Bone key={index} height={56} borderRadius={CARD_RADIUS} />
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({ rows: { gap: 10, padding: GUTTER } });
