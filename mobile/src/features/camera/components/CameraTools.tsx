import type { LucideIcon } from "lucide-react-native";
import Contrast from "lucide-react-native/icons/contrast";
import Grid from "lucide-react-native/icons/grid-3x3";
import Timer from "lucide-react-native/icons/timer";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import type { Lens } from "../lib/viewfinder";
import { changeSettings, useCameraSettings } from "../stores/camera-settings";

const TIMER_SECONDS = [0, 3, 10];

interface ToggleProps {
  setting: "flash" | "zebra" | "grid";
  label: string;
  icon: LucideIcon;
}

function Toggle({ setting, ...button }: ToggleProps): ReactNode {
  const on = useCameraSettings((settings) => settings[setting]);
  return (
    <IconButton
      {...button}
      role="switch"
      aria-checked={on}
      tone={on ? "accent" : "text"}
      onPress={() => changeSettings({ [setting]: !on })}
    />
  );
}

/** The bar over the viewfinder. */
export function CameraTools({ lens, onClose }: { lens?: Lens; onClose: () => void }): ReactNode {
  const { mode, flash, timerSeconds } = useCameraSettings();
  const forPhotos = lens !== undefined && mode === "photo";
  const timer = timerSeconds > 0 ? `${timerSeconds} s` : "Off";
  const nextTimer = TIMER_SECONDS[TIMER_SECONDS.indexOf(timerSeconds) + 1] ?? 0;
  return (
    <View style={styles.bar}>
      <IconButton icon={X} label="Close camera" onPress={onClose} style={styles.close} />
      {forPhotos && lens.hasFlash && (
        <Toggle setting="flash" label="Flash" icon={flash ? Zap : ZapOff} />
      )}
      {forPhotos && <Toggle setting="zebra" label="Exposure stripes" icon={Contrast} />}
      {lens && <Toggle setting="grid" label="Grid" icon={Grid} />}
      {forPhotos && (
        <Chip
          role="button"
          aria-checked={undefined}
          aria-label={`Timer: ${timer}`}
          icon={Timer}
          label={timer}
          selected={timerSeconds > 0}
          onPress={() => changeSettings({ timerSeconds: nextTimer })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 52,
    paddingLeft: 6,
    paddingRight: 12,
  },
  close: { marginRight: "auto" },
});
