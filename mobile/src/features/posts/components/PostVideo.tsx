import { useEventListener } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import Film from "lucide-react-native/icons/film";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { MediaItem } from "@wayflag/contract/media";
import { Notice } from "@/components/Notice";
import { Photo } from "@/components/Photo";
import { PhotoTag } from "@/components/PhotoTag";
import { Tap } from "@/components/Tap";
import { PlayMark, VideoTag } from "@/components/VideoTag";
import { SCHEMES } from "@/constants/theme";
import { formatLength } from "@/lib/wording";

function Poster({ item }: { item: MediaItem }): ReactNode {
  return (
    <>
      <Photo item={item} size="preview" contentFit="contain" />
      <VideoTag lengthMs={item.durationMs} style={styles.length} />
    </>
  );
}

function Player({ item, onRetry }: { item: MediaItem; onRetry: () => void }): ReactNode {
  // A private video's URL changes every half hour, which must not restart it.
  const [url] = useState(item.url);
  const player = useVideoPlayer(url);
  const [stage, setStage] = useState<"waiting" | "started" | "broken">("waiting");
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") setStage("broken");
  });
  // A post opens from its cached copy, whose URL may have ended.
  useEffect(() => {
    if (stage === "broken" && item.url !== url) onRetry();
  }, [stage, item.url, url, onRetry]);

  function start(): void {
    setStage("started");
    player.play();
  }

  return (
    <>
      <VideoView
        player={player}
        nativeControls={stage === "started"}
        playsInline
        contentFit="contain"
        surfaceType="textureView"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
      {stage === "waiting" && (
        <Tap
          aria-label={`Play video, ${formatLength(item.durationMs ?? 0)}`}
          onPress={start}
          style={styles.cover}
        >
          <Poster item={item} />
          <PlayMark />
        </Tap>
      )}
      {stage === "broken" && (
        <Tap onPress={onRetry} style={styles.cover}>
          <Poster item={item} />
          <PhotoTag icon={RotateCw} label="The video didn't load. Try again" />
        </Tap>
      )}
    </>
  );
}

interface Props {
  item: MediaItem;
  inView: boolean;
  failureReason: string | null;
}

/** Only the video in view has a player, so swiping on or leaving the screen stops it. */
export function PostVideo({ item, inView, failureReason }: Props): ReactNode {
  const focused = useIsFocused();
  const [tries, setTries] = useState(0);
  if (item.durationMs === null) {
    return (
      <Notice
        icon={Film}
        title={failureReason ? "Not published" : "Processing video"}
        message={failureReason ?? "Only you see this post until it is ready."}
      />
    );
  }
  return (
    <View style={styles.cover}>
      {inView && focused ? (
        <Player key={tries} item={item} onRetry={() => setTries(tries + 1)} />
      ) : (
        <Poster item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: SCHEMES.black.page,
  },
  video: { width: "100%", height: "100%" },
  length: { left: 12, bottom: 12 },
});
