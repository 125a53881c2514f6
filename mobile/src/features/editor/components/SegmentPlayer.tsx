import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Piece } from "@wayflag/contract/video";
import { useFileUri } from "@/features/drafts/hooks/use-file-uri";
import type { Segment } from "@/features/drafts/lib/draft";

const TICK_MS = 50;

/** A request to show this moment of the whole video. Each new object is a new request. */
export interface Cue {
  atMs: number;
}

interface Props {
  piece: Piece<Segment>;
  /** Without one, the player waits unseen at its start, so that the join shows no gap. */
  cue: Cue | undefined;
  playing: boolean;
  onTime: (atMs: number) => void;
  onEnd: () => void;
}

function seek(player: VideoPlayer, ms: number): void {
  player.currentTime = ms / 1000;
}

function OpenPlayer({
  uri,
  piece,
  cue,
  playing,
  onTime,
  onEnd,
}: Props & { uri: string }): ReactNode {
  const { offsetMs, fromMs, lengthMs } = piece;
  const player = useVideoPlayer(uri);
  const [loaded, setLoaded] = useState(false);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") setLoaded(true);
  });
  useEventListener(player, "playToEnd", () => {
    if (playing) onEnd();
  });

  useEffect(() => {
    if (loaded) seek(player, cue ? cue.atMs - offsetMs : 0);
  }, [player, loaded, cue, offsetMs]);

  const tick = useEffectEvent(() => {
    const ms = player.currentTime * 1000;
    if (ms >= fromMs + lengthMs) onEnd();
    else onTime(offsetMs + ms);
  });
  useEffect(() => {
    if (!loaded) return;
    if (!playing) {
      player.pause();
      return;
    }
    player.play();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [player, loaded, playing]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="contain"
      // Android's default surface can be neither stacked nor faded.
      surfaceType="textureView"
      style={[styles.video, !cue && styles.waiting]}
    />
  );
}

/** Plays the kept piece of one segment. */
export function SegmentPlayer(props: Props): ReactNode {
  const uri = useFileUri(props.piece.segment.fileKey);
  return uri && <OpenPlayer uri={uri} {...props} />;
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
  waiting: { opacity: 0 },
});
