import { createVideoPlayer, type VideoThumbnail } from "expo-video";

/** One frame of a video, as expo-image takes it. */
export type Still = VideoThumbnail | string;

export async function grabStills(uri: string, seconds: number[], side: number): Promise<Still[]> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    return await player.generateThumbnailsAsync(seconds, { maxWidth: side, maxHeight: side });
  } finally {
    player.release();
  }
}
