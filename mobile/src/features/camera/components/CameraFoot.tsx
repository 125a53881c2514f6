import Images from "lucide-react-native/icons/images";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { GUTTER, PILL_RADIUS, SCHEMES } from "@/constants/theme";
import type { Mode } from "../lib/viewfinder";
import { changeSettings, useCameraSettings } from "../stores/camera-settings";

const MODES: { mode: Mode; name: string }[] = [
  { mode: "photo", name: "Photo" },
  { mode: "video", name: "Video" },
];

export interface Library {
  importing: boolean;
  pick: () => void;
}

interface Props {
  itemCount: number;
  /** A shot is being counted down to, recorded or saved. */
  busy: boolean;
  canFlip: boolean;
  library: Library;
  onNext: () => void;
  /** The shutter. */
  children: ReactNode;
}

export function CameraFoot({
  itemCount,
  busy,
  canFlip,
  library,
  onNext,
  children,
}: Props): ReactNode {
  const settings = useCameraSettings();
  return (
    <View style={styles.foot}>
      <View style={styles.row}>
        <View style={styles.side} />
        <View role="radiogroup" aria-label="Mode" style={styles.row}>
          {MODES.map(({ mode, name }) => (
            <Tap
              key={mode}
              role="radio"
              aria-checked={mode === settings.mode}
              disabled={busy}
              onPress={() => changeSettings({ mode })}
              style={styles.mode}
            >
              <Text
                variant="strong"
                tone={mode === settings.mode ? "accent" : "quiet"}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Tap>
          ))}
        </View>
        <View style={styles.side}>
          {itemCount > 0 && (
            <Tap disabled={busy} onPress={onNext} style={styles.next}>
              <View style={styles.nextPill}>
                <Text variant="smallStrong" tone="white" maxFontSizeMultiplier={1.2}>
                  {`Next (${itemCount})`}
                </Text>
              </View>
            </Tap>
          )}
        </View>
      </View>

      <View style={styles.row}>
        <View style={styles.side}>
          {library.importing ? (
            <ActivityIndicator aria-label="Adding" color={SCHEMES.black.text} style={styles.disc} />
          ) : (
            <IconButton
              icon={Images}
              label="Library"
              disabled={busy}
              onPress={library.pick}
              style={styles.disc}
            />
          )}
        </View>
        {children}
        <View style={styles.side}>
          {canFlip && (
            <IconButton
              icon={SwitchCamera}
              label="Flip camera"
              disabled={busy}
              onPress={() =>
                changeSettings({ facing: settings.facing === "back" ? "front" : "back" })
              }
              style={styles.disc}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 2, paddingTop: 4, paddingBottom: GUTTER, userSelect: "none" },
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
  mode: { justifyContent: "center", paddingHorizontal: 11 },
  next: { justifyContent: "center" },
  nextPill: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
    backgroundColor: SCHEMES.black.accentFill,
  },
  disc: { width: 50, height: 50, borderRadius: PILL_RADIUS, backgroundColor: SCHEMES.black.card },
});
