import Heart from "lucide-react-native/icons/heart";
import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { Glyph } from "@/components/Glyph";
import { likeAsMember } from "../usecases/post-actions";

const DOUBLE_TAP_MS = 260;
const DRAG_DISTANCE = 10;

interface Props {
  postId: string;
  label: string;
  onTap: () => void;
  /** False for a page of the carousel that is out of view. */
  reachable?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A post's picture: one tap opens it, and two like the post. */
export function LikeSurface({
  postId,
  label,
  onTap,
  reachable = true,
  style,
  children,
}: Props): ReactNode {
  const [burst] = useState(() => new Animated.Value(1));
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const pressedAtX = useRef(NaN);
  useEffect(() => () => clearTimeout(firstTap.current), []);

  function forgetFirstTap(): void {
    clearTimeout(firstTap.current);
    firstTap.current = undefined;
  }

  function press({ nativeEvent }: GestureResponderEvent): void {
    // In a browser, dragging the carousel also ends in a click.
    if (Platform.OS === "web" && Math.abs(nativeEvent.pageX - pressedAtX.current) > DRAG_DISTANCE)
      return;
    if (!firstTap.current) {
      firstTap.current = setTimeout(() => {
        forgetFirstTap();
        onTap();
      }, DOUBLE_TAP_MS);
      return;
    }
    forgetFirstTap();
    likeAsMember(postId, true);
    burst.setValue(0);
    Animated.timing(burst, {
      toValue: 1,
      duration: 750,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }

  const inputRange = [0, 0.15, 0.4, 0.85, 1];
  const opacity = burst.interpolate({ inputRange, outputRange: [0, 1, 1, 1, 0] });
  const scale = burst.interpolate({ inputRange, outputRange: [0.4, 1.15, 1, 1, 0.8] });
  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={reachable ? 0 : -1}
      onPointerDown={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
      onPress={press}
      style={style}
    >
      {children}
      <Animated.View style={[styles.heart, { opacity, transform: [{ scale }] }]}>
        <Glyph icon={Heart} size={88} tone="white" filled />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heart: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
