import { useFocusEffect, useIsFocused } from "expo-router";
import Film from "lucide-react-native/icons/film";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { keptPieces, totalMs, type Trim } from "@wayflag/contract/video";
import { Notice } from "@/components/Notice";
import { Tap } from "@/components/Tap";
import { PlayMark } from "@/components/VideoTag";
import type { DeviceVideo } from "@/features/drafts/lib/draft";
import type { Handle } from "@/features/drafts/lib/trim";
import { useStills } from "@/features/drafts/queries";
import { SegmentPlayer, type Cue } from "./SegmentPlayer";
import { Trimmer } from "./Trimmer";

const STRIP_FRAMES = 8;

interface Props {
  video: DeviceVideo;
  onTrim: (trim: Trim) => void;
}

export function VideoEditor({ video: { segments, trim }, onTrim }: Props): ReactNode {
  const stills = useStills(
    segments,
    Array.from({ length: STRIP_FRAMES }, (_, n) => ((n + 0.5) * totalMs(segments)) / STRIP_FRAMES),
  );
  const focused = useIsFocused();
  const [playing, setPlaying] = useState(false);
  const [cue, setCue] = useState<Cue>({ atMs: trim.startMs });
  const [playheadMs, setPlayheadMs] = useState(trim.startMs);
  useFocusEffect(useCallback(() => () => setPlaying(false), []));

  const pieces = keptPieces(segments, trim);
  const index = Math.max(0, pieces.filter(({ offsetMs }) => offsetMs <= cue.atMs).length - 1);

  function goTo(atMs: number, playOn: boolean): void {
    setCue({ atMs });
    setPlayheadMs(atMs);
    setPlaying(playOn);
  }

  function playNextPiece(): void {
    const next = pieces[index + 1];
    goTo(next?.offsetMs ?? trim.startMs, next !== undefined);
  }

  function playOrPause(): void {
    if (playheadMs >= trim.endMs) goTo(trim.startMs, true);
    else setPlaying(!playing);
  }

  function changeTrim(next: Trim, moved: Handle): void {
    if (next[moved] === trim[moved]) return;
    onTrim(next);
    goTo(next[moved], false);
  }

  return (
    <>
      {stills?.length === 0 ? (
        <Notice
          icon={Film}
          title="No preview here"
          message="This video's format doesn't play here. You can still trim and publish it."
        />
      ) : (
        <View style={styles.preview}>
          {focused &&
            pieces
              .slice(index, index + 2)
              .map((piece, ahead) => (
                <SegmentPlayer
                  key={piece.segment.fileKey}
                  piece={piece}
                  cue={ahead ? undefined : cue}
                  playing={playing && !ahead}
                  onTime={setPlayheadMs}
                  onEnd={playNextPiece}
                />
              ))}
          <Tap
            aria-label={playing ? "Pause preview" : "Play preview"}
            onPress={playOrPause}
            style={StyleSheet.absoluteFill}
          >
            {!playing && <PlayMark />}
          </Tap>
        </View>
      )}
      <Trimmer
        segments={segments}
        trim={trim}
        stills={stills ?? []}
        playheadMs={playheadMs}
        onChange={changeTrim}
      />
    </>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
