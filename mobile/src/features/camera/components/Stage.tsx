import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { Size } from "@wayflag/contract/media";
import { canvas } from "@/canvas";
import { PhotoTag } from "@/components/PhotoTag";
import { useOnDemand } from "@/lib/on-demand";
import { Viewfinder } from "../device/Viewfinder";
import { readExposure, type ExposureReading, type LumaGrid } from "../lib/exposure";
import { layOut, type Rect } from "../lib/framing";
import type { Lens, ViewfinderProps } from "../lib/viewfinder";
import { useCameraSettings } from "../stores/camera-settings";
import { LensGestures } from "./LensGestures";

function boxOf({ x, y, width, height }: Rect): ViewStyle {
  return { position: "absolute", left: x, top: y, width, height };
}

function Stripes({ frame, marks }: { frame: Size } & Pick<ExposureReading, "marks">): ReactNode {
  const Skia = useOnDemand(canvas).module;
  return Skia && <Skia.Zebra width={frame.width} height={frame.height} marks={marks} />;
}

interface Props extends Pick<ViewfinderProps, "active" | "onState"> {
  lens: Lens | undefined;
  /** Notes that stand at the top. */
  children: ReactNode;
}

/** The live picture with its mask, grid and zebra. */
export function Stage({ lens, active, onState, children }: Props): ReactNode {
  const { mode, facing, ratio, turned, exposureEv, grid, zebra } = useCameraSettings();
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const [luma, setLuma] = useState<LumaGrid>();
  const isPhoto = mode === "photo";
  const metering = isPhoto && zebra && lens !== undefined;
  const reading = useMemo(
    () => (metering && luma ? readExposure(luma, { ratio, turned }) : undefined),
    [metering, luma, ratio, turned],
  );
  const { frame, picture } = layOut(
    size,
    lens?.picture ?? { width: 1, height: 1 },
    isPhoto ? { ratio, turned } : undefined,
  );
  const mask = {
    borderLeftWidth: frame.x,
    borderRightWidth: frame.x,
    borderTopWidth: frame.y,
    borderBottomWidth: frame.y,
  };

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.stage}>
      <View style={boxOf(picture)}>
        <Viewfinder
          mode={mode}
          facing={facing}
          active={active}
          exposureEv={isPhoto ? exposureEv : 0}
          onState={onState}
          onLuma={metering ? setLuma : undefined}
        />
        {lens && <LensGestures lens={lens} />}
      </View>
      <View style={[styles.mask, lens ? mask : styles.closed]} />
      <View testID="frame" style={[boxOf(frame), styles.untouchable]}>
        {reading && <Stripes frame={frame} marks={reading.marks} />}
        {lens && grid && (
          <>
            <View style={[styles.third, styles.middleColumn]} />
            <View style={[styles.third, styles.middleRow]} />
          </>
        )}
      </View>
      <View style={[styles.notes, styles.untouchable]}>
        {reading?.hint && lens?.canExpose && <PhotoTag label={reading.hint} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  untouchable: { pointerEvents: "none" },
  mask: {
    position: "absolute",
    inset: 0,
    borderColor: "rgba(0, 0, 0, 0.8)",
    pointerEvents: "none",
  },
  closed: { backgroundColor: "black" },
  third: { position: "absolute", borderColor: "rgba(255, 255, 255, 0.45)" },
  middleColumn: {
    top: 0,
    bottom: 0,
    left: "33.3%",
    right: "33.3%",
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  middleRow: {
    left: 0,
    right: 0,
    top: "33.3%",
    bottom: "33.3%",
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  notes: { alignItems: "center", gap: 6, padding: 10 },
});
