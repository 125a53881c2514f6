import { createReadStream } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "@wayflag/backend/core/context";
import { receiveUpload } from "@wayflag/backend/modules/media/uploads";
import { flags, quickTools, supportsVideo } from "@wayflag/backend/modules/media/video/tools";
import { publish } from "@wayflag/backend/modules/posts/publishing";
import { demoId, type Cast } from "./cast";
import type { DemoPost } from "./posts";

const SEGMENT_SECONDS = 3;
const RATE = 24;

/** Each is filmed from the photo of the post that stands this far down the feed. */
const VIDEOS = [
  { source: 8, caption: "Six seconds of standing still and looking." },
  { source: 18, caption: "It wouldn't fit in one photo." },
];

/** A wide pan to the right, then a closer one back. */
const PANS = [
  { width: 1080, share: `t/${SEGMENT_SECONDS}` },
  { width: 1320, share: `1-t/${2 * SEGMENT_SECONDS}` },
];

function filmPan(
  context: Context,
  ownerId: string,
  photo: Buffer,
  { width, share }: (typeof PANS)[number],
): Promise<string> {
  return context.storage.inWorkshop(async (folder) => {
    const [still, clip] = [join(folder, "still"), join(folder, "clip.mp4")];
    const filters = [
      `scale=${width}:540:force_original_aspect_ratio=increase`,
      `loop=-1:1,settb=1/${RATE},setpts=N`,
      `crop=960:540:(iw-ow)*(${share}):exact=1`,
    ];
    await writeFile(still, photo);
    await quickTools(context.settings).ffmpeg(
      ...flags({ i: still, vf: filters.join(), r: RATE, t: SEGMENT_SECONDS, preset: "ultrafast" }),
      clip,
    );
    return receiveUpload(context, ownerId, createReadStream(clip));
  });
}

/** The server's own job joins them, so they reach the feed a moment after the rest. */
export async function seedVideos(context: Context, cast: Cast, demos: DemoPost[]): Promise<void> {
  if (!(await supportsVideo(context))) return;
  for (const { source, caption } of VIDEOS) {
    const demo = demos[source % demos.length];
    if (!demo?.photos[0]) continue;
    const [{ takenAt, bytes }] = demo.photos;
    const [author, photo] = [cast(demo.author), await bytes()];
    const segmentKeys = await Promise.all(
      PANS.map((pan) => filmPan(context, author.viewer.memberId, photo, pan)),
    );
    await publish(
      context,
      {
        id: demoId("video post", source),
        caption,
        visibility: demo.visibility,
        placeAt: demo.position,
        media: [
          { id: demoId("video", source), type: "video", takenAt, segmentKeys, ...demo.position },
        ],
      },
      author,
    );
  }
}
