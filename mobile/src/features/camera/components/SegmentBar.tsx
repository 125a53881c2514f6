import Delete from "lucide-react-native/icons/delete";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { totalMs } from "@wayflag/contract/video";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { GUTTER, PILL_RADIUS, SCHEMES } from "@/constants/theme";
import type { Segment } from "@/features/drafts/lib/draft";
import { askToConfirm } from "@/lib/ask";
import { counted } from "@/lib/wording";
import { LIMIT_REACHED, roomMs } from "../lib/segments";

const TICK_MS = 100;

const inSeconds = (ms: number): string => (Math.min(ms, LIMITS.videoMs) / 1000).toFixed(1);
const spanning = (ms: number): ViewStyle => ({ width: `${(ms / LIMITS.videoMs) * 100}%` });

function useElapsedMs(since: number | null): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    if (since === null) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [since]);
  return since === null ? 0 : Math.max(0, now - since);
}

interface Props {
  segments: Segment[];
  recordingSince: number | null;
  savingMs: number;
  busy: boolean;
  onDeleteLast: () => void;
}

/** The recorded segments along the time that a video may take. */
export function SegmentBar({
  segments,
  recordingSince,
  savingMs,
  busy,
  onDeleteLast,
}: Props): ReactNode {
  const elapsedMs = useElapsedMs(recordingSince) + savingMs;
  const isFull = roomMs(segments) === 0;

  function describe(): string {
    if (recordingSince !== null) return "Recording";
    if (isFull) return LIMIT_REACHED;
    return segments.length > 0 ? counted(segments.length, "segment") : "Hold the button to record";
  }

  const confirmDeletion = (): void =>
    askToConfirm(
      {
        title: "Delete the last segment?",
        message: `Its ${inSeconds(totalMs(segments.slice(-1)))} s can't be brought back.`,
      },
      { label: "Delete segment", run: onDeleteLast },
    );

  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <View style={styles.words}>
          <Text variant="smallStrong" tone={isFull ? "accent" : "quiet"} style={styles.status}>
            {describe()}
          </Text>
          <Text role="timer" variant="smallStrong" style={styles.time}>
            {`${inSeconds(totalMs(segments) + elapsedMs)} / ${LIMITS.videoMs / 1000} s`}
          </Text>
        </View>
        <View role="list" aria-label="Segments" style={styles.track}>
          {segments.map(({ fileKey, lengthMs }, index) => (
            <View
              key={fileKey}
              accessible
              role="listitem"
              aria-label={`Segment ${index + 1}, ${inSeconds(lengthMs)} s`}
              style={[styles.segment, spanning(lengthMs)]}
            />
          ))}
          <View aria-hidden style={[styles.running, spanning(elapsedMs)]} />
        </View>
      </View>
      <IconButton
        icon={Delete}
        label="Delete last segment"
        disabled={busy || segments.length === 0}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const { accent, hairline, page, text } = SCHEMES.black;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingTop: 8,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  progress: { flex: 1, gap: 6 },
  words: { flexDirection: "row", gap: 8 },
  status: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
  track: {
    flexDirection: "row",
    height: 8,
    borderRadius: PILL_RADIUS,
    overflow: "hidden",
    backgroundColor: hairline,
  },
  segment: { borderRightWidth: 2, borderColor: page, backgroundColor: text },
  running: { backgroundColor: accent },
});
