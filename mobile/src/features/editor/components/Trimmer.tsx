import { Image } from "expo-image";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { keptPieces, totalMs, type Timed, type Trim } from "@wayflag/contract/video";
import { IconButton } from "@/components/IconButton";
import { SliderThumb, type Direction } from "@/components/SliderThumb";
import { Text } from "@/components/Text";
import { GUTTER, SCHEMES, TOUCH_TARGET } from "@/constants/theme";
import type { Still } from "@/features/drafts/device/stills";
import { dragHandle, stepHandle, type Handle } from "@/features/drafts/lib/trim";
import { useColumnWidth } from "@/lib/layout";
import { formatLength } from "@/lib/wording";

const HANDLES: { handle: Handle; name: string }[] = [
  { handle: "startMs", name: "Start" },
  { handle: "endMs", name: "End" },
];

const STRIP_HEIGHT = 56;
const GRIP_WIDTH = 16;

/** "0:10", or "0:20.4" between whole seconds. */
function formatMoment(ms: number): string {
  const tenths = Math.round(ms / 100);
  return formatLength(Math.floor(tenths / 10) * 1000) + (tenths % 10 ? `.${tenths % 10}` : "");
}

interface Props {
  segments: Timed[];
  trim: Trim;
  stills: Still[];
  playheadMs: number;
  onChange: (trim: Trim, moved: Handle) => void;
}

export function Trimmer({ segments, trim, stills, playheadMs, onChange }: Props): ReactNode {
  const wholeMs = totalMs(segments);
  // Each handle lies outside the cut, so the two never cover each other.
  const width = useColumnWidth() - 2 * TOUCH_TARGET;
  const x = (ms: number): number => (ms / wholeMs) * width;
  const step = (handle: Handle, direction: Direction): void =>
    onChange(stepHandle(segments, trim, handle, direction), handle);

  return (
    <View style={styles.trimmer}>
      <View>
        <Text variant="heading" centered style={styles.figure}>
          {`Length ${formatMoment(trim.endMs - trim.startMs)}`}
        </Text>
        <Text variant="small" tone="quiet" centered>
          {wholeMs > LIMITS.videoMs + LIMITS.segmentMinMs
            ? `Choose up to ${LIMITS.videoMs / 1000} s of ${formatLength(wholeMs)}`
            : "Drag the handles to trim"}
        </Text>
      </View>

      <View>
        <View style={[styles.strip, { width }]}>
          {stills.map((still, index) => (
            <Image key={index} source={still} accessibilityLabel="" style={styles.still} />
          ))}
          {keptPieces(segments, trim)
            .slice(1)
            .map(({ offsetMs }) => (
              <View key={offsetMs} style={[styles.join, { left: x(offsetMs) - 1 }]} />
            ))}
          <View style={[styles.dropped, { left: 0, width: x(trim.startMs) }]} />
          <View style={[styles.dropped, { left: x(trim.endMs), right: 0 }]} />
          <View style={[styles.kept, { left: x(trim.startMs), right: width - x(trim.endMs) }]} />
          <View style={[styles.playhead, { left: x(playheadMs) - 1 }]} />
        </View>
        {HANDLES.map(({ handle, name }, side) => (
          <SliderThumb
            key={handle}
            label={name}
            value={trim[handle]}
            valueText={formatMoment(trim[handle])}
            min={0}
            max={wholeMs}
            travel={width}
            onDrag={(ms) => onChange(dragHandle(segments, trim, handle, ms), handle)}
            onStep={(direction) => step(handle, direction)}
            style={{ left: x(trim[handle]) + side * TOUCH_TARGET }}
          >
            <View style={[styles.grip, styles[handle]]}>
              <View style={styles.notch} />
            </View>
          </SliderThumb>
        ))}
      </View>

      <View style={styles.readouts}>
        {HANDLES.map(({ handle, name }) => (
          <View key={handle} style={styles.readout}>
            <IconButton
              icon={ChevronLeft}
              label={`${name} earlier`}
              tone="quiet"
              onPress={() => step(handle, -1)}
            />
            <View>
              <Text variant="tiny" tone="quiet" centered>
                {name}
              </Text>
              <Text variant="strong" centered maxFontSizeMultiplier={1.3} style={styles.figure}>
                {formatMoment(trim[handle])}
              </Text>
            </View>
            <IconButton
              icon={ChevronRight}
              label={`${name} later`}
              tone="quiet"
              onPress={() => step(handle, 1)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const { accent, card, page, white } = SCHEMES.black;
const fullHeight = { position: "absolute", top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  trimmer: { gap: 12, paddingVertical: GUTTER },
  figure: { fontVariant: ["tabular-nums"] },
  strip: {
    flexDirection: "row",
    height: STRIP_HEIGHT,
    marginLeft: TOUCH_TARGET,
    backgroundColor: card,
    pointerEvents: "none",
  },
  still: { flex: 1 },
  join: { ...fullHeight, width: 2, backgroundColor: page },
  dropped: { ...fullHeight, backgroundColor: page, opacity: 0.65 },
  kept: { ...fullHeight, borderTopWidth: 3, borderBottomWidth: 3, borderColor: accent },
  playhead: { ...fullHeight, width: 2, backgroundColor: white },
  grip: {
    width: GRIP_WIDTH,
    height: STRIP_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: accent,
  },
  startMs: { alignSelf: "flex-end", borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  endMs: { borderTopRightRadius: 8, borderBottomRightRadius: 8 },
  notch: { width: 3, height: 20, borderRadius: 2, backgroundColor: page },
  readouts: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 12 },
  readout: { flexDirection: "row", alignItems: "center" },
});
