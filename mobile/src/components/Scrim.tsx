import { useId, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Darkens the foot of a photo, so that the white text inside it can be read. */
export function Scrim({ children, style }: Props): ReactNode {
  const gradientId = useId();
  return (
    <View style={[styles.scrim, style]}>
      <View aria-hidden style={styles.shade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor="black" stopOpacity="0" />
              <Stop offset="0.2" stopColor="black" stopOpacity="0.12" />
              <Stop offset="0.55" stopColor="black" stopOpacity="0.48" />
              <Stop offset="1" stopColor="black" stopOpacity="0.72" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    padding: 14,
    paddingTop: 52,
    pointerEvents: "none",
  },
  shade: { position: "absolute", inset: 0 },
});
