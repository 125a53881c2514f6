import { Refusal } from "@wayflag/contract/errors";
import type { Size } from "@wayflag/contract/media";
import type { Context } from "@/core/context";
import { servedSize } from "./plan";
import { probeSize } from "./probe";
import { quickTools, supportsVideo } from "./tools";

const USUAL_SIZE: Size = { width: 1920, height: 1080 };

/** Refuses what is plainly past a limit. Whether the rest decodes is for the job to find out. */
export async function admitSegment(context: Context, path: string): Promise<Size> {
  if (!(await supportsVideo(context)))
    throw new Refusal("video_unavailable", "Video is unavailable on this server.");
  try {
    return servedSize(await probeSize(quickTools(context.settings), path));
  } catch (error) {
    if (error instanceof Refusal && error.code === "damaged_file") return USUAL_SIZE;
    throw error;
  }
}
