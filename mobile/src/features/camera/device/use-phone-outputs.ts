import { useCallback, useEffect, useState } from "react";
import {
  CommonResolutions,
  useFrameOutput,
  useOrientation,
  usePhotoOutput,
  useVideoOutput,
  type CameraFrameOutput,
  type CameraOrientation,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraVideoOutput,
  type Frame,
} from "react-native-vision-camera";
import { createSynchronizable, scheduleOnRN } from "react-native-worklets";
import { SAMPLE_EVERY_MS, sampleLuma } from "../lib/exposure";
import type { ViewfinderProps } from "../lib/viewfinder";

/** A minute of it is 75 MB, well inside the limit for a file. */
const VIDEO_BITS_PER_SECOND = 10_000_000;

interface Outputs {
  photos: CameraPhotoOutput;
  videos: CameraVideoOutput;
  frames: CameraFrameOutput;
  /** Only a tablet's screen turns. */
  screenIsSideways: boolean;
}

function useLumaOutput(onLuma: ViewfinderProps["onLuma"]): CameraFrameOutput {
  const [sampledAt] = useState(() => createSynchronizable(0));
  const onFrame = useCallback(
    (frame: Frame) => {
      "worklet";
      try {
        if (!onLuma || Date.now() - sampledAt.getDirty() < SAMPLE_EVERY_MS) return;
        sampledAt.setBlocking(Date.now());
        const [luma] = frame.getPlanes();
        if (!luma) return;
        const [levels, rowBytes] = [new Uint8Array(luma.getPixelBuffer()), luma.bytesPerRow];
        const { width, height, isMirrored } = frame;
        const levelAt = (x: number, y: number): number =>
          levels[y * rowBytes + (isMirrored ? width - 1 - x : x)] ?? 0;
        scheduleOnRN(onLuma, sampleLuma({ width, height }, levelAt));
      } finally {
        // The camera stalls on a frame that isn't handed back.
        frame.dispose();
      }
    },
    [onLuma, sampledAt],
  );
  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: "yuv",
    enablePreviewSizedOutputBuffers: true,
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: () => undefined,
  });
}

function orient(output: CameraOutput, orientation: CameraOrientation = "up"): void {
  output.outputOrientation = orientation;
}

/** Shots stand as the phone is held. The zebra's frames stand as the screen does. */
export function usePhoneOutputs(hasSound: boolean, onLuma: ViewfinderProps["onLuma"]): Outputs {
  const photos = usePhotoOutput({
    targetResolution: CommonResolutions.HIGHEST_4_3,
    containerFormat: "jpeg",
  });
  const videos = useVideoOutput({ enableAudio: hasSound, targetBitRate: VIDEO_BITS_PER_SECOND });
  const frames = useLumaOutput(onLuma);
  const [held, screen] = [useOrientation("device"), useOrientation("interface")];
  useEffect(() => {
    orient(photos, held);
    orient(videos, held);
    orient(frames, screen);
  }, [photos, videos, frames, held, screen]);
  return { photos, videos, frames, screenIsSideways: screen === "left" || screen === "right" };
}
