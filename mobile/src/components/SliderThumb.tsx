import { useRef, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";
import { useKeys } from "@/lib/use-keys";

export type Direction = 1 | -1;

interface Props {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** The points that the thumb moves between `min` and `max`. */
  travel: number;
  /** Up is more. */
  vertical?: boolean;
  onDrag: (value: number) => void;
  onStep: (direction: Direction) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The moving part of a slider, for a finger, a mouse, arrow keys or a screen reader. */
export function SliderThumb({
  label,
  value,
  valueText,
  min,
  max,
  travel,
  vertical,
  onDrag,
  onStep,
  style,
  children,
}: Props): ReactNode {
  const grabbed = useRef({ at: 0, value });
  const along = ({ nativeEvent }: GestureResponderEvent): number =>
    vertical ? -nativeEvent.pageY : nativeEvent.pageX;

  function drag(event: GestureResponderEvent): void {
    const change = ((along(event) - grabbed.current.at) / travel) * (max - min);
    onDrag(Math.min(max, Math.max(min, grabbed.current.value + change)));
  }

  const more = (): void => onStep(1);
  const less = (): void => onStep(-1);

  return (
    <View
      accessible
      // With role="slider", iOS wouldn't let VoiceOver move it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        grabbed.current = { at: along(event), value };
      }}
      onResponderMove={drag}
      {...useKeys({ ArrowUp: more, ArrowRight: more, ArrowDown: less, ArrowLeft: less })}
      style={[styles.thumb, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: "absolute",
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    touchAction: "none",
    userSelect: "none",
    cursor: "pointer",
  },
});
