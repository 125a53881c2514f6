import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { PhotoTag } from "@/components/PhotoTag";
import { SliderThumb } from "@/components/SliderThumb";
import { PHOTO_SHADE, PILL_RADIUS, SCHEMES, TOUCH_TARGET } from "@/constants/theme";
import { MOST_EV } from "../lib/exposure";
import { changeSettings, useCameraSettings } from "../stores/camera-settings";

const STEPS_PER_EV = 3;
const MOST_STEPS = MOST_EV * STEPS_PER_EV;
const TRAVEL = 180;

function setSteps(steps: number): void {
  if (Math.abs(steps) <= MOST_STEPS)
    changeSettings({ exposureEv: Math.round(steps) / STEPS_PER_EV });
}

function formatEv(ev: number): string {
  return ev === 0 ? "0 EV" : `${ev > 0 ? "+" : "−"}${Math.abs(ev).toFixed(1)} EV`;
}

export function ExposureSlider(): ReactNode {
  const ev = useCameraSettings(({ exposureEv }) => exposureEv);
  const steps = Math.round(ev * STEPS_PER_EV);
  const top = ((MOST_EV - ev) / (2 * MOST_EV)) * TRAVEL;
  return (
    <View style={styles.slider}>
      <View style={[styles.line, styles.track]} />
      <View style={[styles.line, styles.zero]} />
      {steps !== 0 && <PhotoTag label={formatEv(ev)} style={[styles.value, { top }]} />}
      <SliderThumb
        vertical
        label="Exposure"
        value={steps}
        valueText={formatEv(ev)}
        min={-MOST_STEPS}
        max={MOST_STEPS}
        travel={TRAVEL}
        onDrag={setSteps}
        onStep={(direction) => setSteps(steps + direction)}
        style={[styles.thumb, { top }]}
      >
        <View style={styles.knob}>
          <Glyph icon={Sun} size={18} tone="page" />
        </View>
      </SliderThumb>
    </View>
  );
}

/** White, with an edge that keeps it in sight over snow. */
const onAnyPicture = {
  borderRadius: PILL_RADIUS,
  backgroundColor: SCHEMES.black.white,
  boxShadow: `0 0 2px ${PHOTO_SHADE}`,
};

const styles = StyleSheet.create({
  slider: {
    position: "absolute",
    top: "50%",
    right: 4,
    width: 160,
    height: TRAVEL + TOUCH_TARGET,
    marginTop: -(TRAVEL + TOUCH_TARGET) / 2,
    pointerEvents: "box-none",
  },
  line: { ...onAnyPicture, position: "absolute" },
  track: { top: TOUCH_TARGET / 2, right: TOUCH_TARGET / 2 - 1, width: 2, height: TRAVEL },
  zero: { top: (TRAVEL + TOUCH_TARGET) / 2 - 1, right: TOUCH_TARGET / 2 - 6, width: 12, height: 2 },
  value: { position: "absolute", right: TOUCH_TARGET, marginTop: 9 },
  thumb: { right: 0, alignItems: "center", justifyContent: "center" },
  knob: { ...onAnyPicture, padding: 7 },
});
