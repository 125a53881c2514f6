import { createVideoPlayer, type VideoThumbnail } from "expo-video";
import { Platform } from "react-native";

/** One frame of a video, as expo-image takes it. */
export type Still = VideoThumbnail | string;

export async function grabStills(uri: string, seconds: number[], side: number): Promise<Still[]> {
  const player = createVideoPlayer(null);
  const loaded = new Promise<void>((resolve) =>
    player.addListener("sourceLoad", ({ videoSource }) => videoSource && resolve()),
  );
  try {
    await player.replaceAsync(uri);
    // iOS gives the player its video only afterwards, and has no frames until then.
    if (Platform.OS === "ios") await loaded;
    return await player.generateThumbnailsAsync(seconds, { maxWidth: side, maxHeight: side });
  } finally {
    player.release();
  }
}
