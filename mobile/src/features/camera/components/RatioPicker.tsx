import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ratio as ratios } from "@wayflag/contract/media";
import { IconButton } from "@/components/IconButton";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { PHOTO_SHADE, PILL_RADIUS, SCHEMES } from "@/constants/theme";
import { changeSettings, useCameraSettings } from "../stores/camera-settings";

export function RatioPicker(): ReactNode {
  const { ratio: chosen, turned } = useCameraSettings();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Ratio" style={styles.group}>
        {ratios.options.map((ratio) => (
          <Tap
            key={ratio}
            role="radio"
            aria-checked={ratio === chosen}
            onPress={() => changeSettings({ ratio })}
            style={styles.option}
          >
            <View style={[styles.pill, ratio === chosen && styles.chosen]}>
              <Text
                variant="smallStrong"
                tone={ratio === chosen ? "page" : "white"}
                maxFontSizeMultiplier={1.3}
              >
                {ratio}
              </Text>
            </View>
          </Tap>
        ))}
      </View>
      <IconButton
        icon={RotateCwSquare}
        label="Turn the frame"
        onPhoto
        disabled={chosen === "1:1"}
        onPress={() => changeSettings({ turned: !turned })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { position: "absolute", bottom: 10, alignSelf: "center", flexDirection: "row", gap: 8 },
  group: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: PHOTO_SHADE,
  },
  option: { justifyContent: "center" },
  pill: {
    alignItems: "center",
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: PILL_RADIUS,
  },
  chosen: { backgroundColor: SCHEMES.black.text },
});
