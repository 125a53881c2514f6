import type { BottomTabBarProps } from "expo-router/js-tabs";
import Camera from "lucide-react-native/icons/camera";
import Compass from "lucide-react-native/icons/compass";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { CONTROL_RADIUS, GUTTER, TAB_BAR_HEIGHT } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Tap } from "./Tap";
import { Text } from "./Text";

const TABS = [
  { name: "index", label: "Feed", icon: House },
  { name: "nearby", label: "Nearby", icon: Compass },
  { name: "camera", label: "Camera", icon: Camera },
  { name: "map", label: "Map", icon: MapIcon },
  { name: "me", label: "Me", icon: User },
];

/**
 * In a browser the bar comes first in the page and is drawn last. After an endless feed, the
 * keyboard would never reach it.
 */
export const TAB_BAR_POSITION = Platform.OS === "web" ? "top" : "bottom";

interface Props extends BottomTabBarProps {
  /** Every tab but Feed opens through this. */
  gate: (open: () => void) => void;
  /** Floats just above the bar. */
  children: ReactNode;
}

export function TabBar({ state, navigation, insets, gate, children }: Props): ReactNode {
  const styles = useStyles();
  const current = state.routes[state.index];

  function press(name: string): void {
    // A list scrolls to its top on this event.
    if (name === current?.name)
      navigation.emit({ type: "tabPress", target: current.key, canPreventDefault: true });
    else if (name === "index") navigation.navigate(name);
    else gate(() => navigation.navigate(name));
  }

  // The camera has the whole screen, and its controls are at the foot.
  if (current?.name === "camera")
    return <View style={[styles.floating, { top: insets.top + 104 }]}>{children}</View>;

  const bar = (
    <>
      <View style={[styles.floating, { bottom: insets.bottom + TAB_BAR_HEIGHT + 8 }]}>
        {children}
      </View>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, label, icon }) => {
          const tone = name === current?.name ? "accent" : "quiet";
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={name === current?.name}
              onPress={() => press(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, name === "camera" && styles.camera]}>
                {name === "camera" ? (
                  <Glyph icon={icon} size={20} tone="white" />
                ) : (
                  <Glyph icon={icon} size={24} tone={tone} />
                )}
              </View>
              <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </>
  );
  return Platform.OS === "web" ? <div style={{ order: 1, zIndex: 1 }}>{bar}</div> : bar;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.page,
    },
    tab: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
      height: TAB_BAR_HEIGHT,
    },
    icon: { width: 46, height: 30, alignItems: "center", justifyContent: "center" },
    camera: { borderRadius: CONTROL_RADIUS, backgroundColor: colors.accentFill },
    floating: {
      position: "absolute",
      left: GUTTER,
      right: GUTTER,
      alignItems: "center",
      pointerEvents: "box-none",
    },
  }),
);
