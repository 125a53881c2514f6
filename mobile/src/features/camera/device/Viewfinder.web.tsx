import { useEffect, useRef, useState, type ReactNode } from "react";
import { SAMPLE_EVERY_MS } from "../lib/exposure";
import type { Facing, Mode, Trouble, ViewfinderProps } from "../lib/viewfinder";
import { BrowserCamera } from "./browser-camera.web";

/** A browser gives the nearest size that the camera has, which for a photo is its largest. */
const IDEAL_SIZES = {
  photo: { width: 8192, height: 6144 },
  video: { width: 1920, height: 1080 },
};

const TROUBLES: Record<string, Trouble> = {
  NotAllowedError: "denied",
  SecurityError: "denied",
  NotFoundError: "missing",
  NotSupportedError: "missing",
};

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;

function requestStream(mode: Mode, facing: Facing): Promise<MediaStream> {
  const video = { ...IDEAL_SIZES[mode], facingMode: facing === "front" ? "user" : "environment" };
  const request = (audio: boolean): Promise<MediaStream> =>
    navigator.mediaDevices.getUserMedia({ video, audio });
  return mode === "video" ? request(true).catch(() => request(false)) : request(false);
}

export function Viewfinder({
  mode,
  facing,
  active,
  exposureEv,
  onState,
  onLuma,
}: ViewfinderProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<BrowserCamera>();

  useEffect(() => {
    if (!active || !element.current) return;
    const closing = new AbortController();
    const { signal } = closing;

    function report(opened?: BrowserCamera, trouble?: Trouble): void {
      if (signal.aborted) return;
      setCamera(opened);
      onState({ lens: opened?.lens(), trouble });
    }

    async function open(video: HTMLVideoElement): Promise<void> {
      const stream = await requestStream(mode, facing);
      const close = (): void => stream.getTracks().forEach((each) => each.stop());
      const [track] = stream.getVideoTracks();
      if (signal.aborted || !track) return close();
      signal.addEventListener("abort", close);
      track.onended = () => report(undefined, "busy");

      video.srcObject = stream;
      const [devices] = await Promise.all([
        navigator.mediaDevices.enumerateDevices(),
        video.play(),
      ]);
      const opened = new BrowserCamera(video, stream, track, {
        // A recording can't be mirrored, and the preview shows what is saved.
        mirrored: mode === "photo" && track.getSettings().facingMode === "user",
        canFlip: devices.filter(({ kind }) => kind === "videoinput").length > 1,
      });
      video.addEventListener("resize", () => track.readyState === "live" && report(opened), {
        signal,
      });
      report(opened);
    }

    open(element.current).catch(({ name }: Error) =>
      report(undefined, isSecureContext ? (TROUBLES[name] ?? "busy") : "insecure"),
    );
    return () => {
      report();
      closing.abort();
    };
  }, [mode, facing, active, onState]);

  useEffect(() => camera?.setExposure(exposureEv), [camera, exposureEv]);

  useEffect(() => {
    if (!camera || !onLuma) return;
    const timer = setInterval(() => onLuma(camera.sample()), SAMPLE_EVERY_MS);
    return () => clearInterval(timer);
  }, [camera, onLuma]);

  return <video ref={element} muted playsInline aria-label="Viewfinder" style={FILL} />;
}
