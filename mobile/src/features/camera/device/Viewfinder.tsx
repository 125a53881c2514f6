import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  useCameraPermission,
  useMicrophonePermission,
  VisionCamera,
  type CameraRef,
  type PermissionState,
} from "react-native-vision-camera";
import type { Lens, Trouble, ViewfinderProps } from "../lib/viewfinder";
import { exposureBias, record, takePhoto } from "./phone-capture";
import { usePhoneOutputs } from "./use-phone-outputs";

const SIDES = { photo: { short: 3, long: 4 }, video: { short: 9, long: 16 } };

/** Android rejects a change of focus, zoom or exposure when a newer one overtakes it. */
function adjust(change: Promise<void> | undefined): void {
  change?.catch(() => undefined);
}

/** Asks once, when it is first needed. Undefined until the member has answered. */
function useAnswer(permission: PermissionState, needed: boolean): boolean | undefined {
  const { hasPermission, requestPermission } = permission;
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (needed && !hasPermission && !asked) void requestPermission().finally(() => setAsked(true));
  }, [needed, hasPermission, asked, requestPermission]);
  return hasPermission || asked ? hasPermission : undefined;
}

/** The library's own list is also empty while it loads. */
function useHasNoCamera(): boolean {
  const [hasNone, setHasNone] = useState(false);
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      ({ cameraDevices }) => setHasNone(cameraDevices.length === 0),
      () => setHasNone(true),
    );
  }, []);
  return hasNone;
}

export function Viewfinder({
  mode,
  facing,
  active,
  exposureEv,
  onState,
  onLuma,
}: ViewfinderProps): ReactNode {
  const allowed = useAnswer(useCameraPermission(), true);
  const microphone = useAnswer(useMicrophonePermission(), allowed === true && mode === "video");
  const hasSound = microphone === true;
  const devices = useCameraDevices();
  const device = useCameraDevice(facing) ?? devices[0];
  const hasNoCamera = useHasNoCamera();
  const canFlip = new Set(devices.map(({ position }) => position)).size > 1;
  const { photos, videos, frames, screenIsSideways } = usePhoneOutputs(hasSound, onLuma);
  const [camera, setCamera] = useState<CameraRef | null>(null);
  const [session, setSession] = useState<"stopped" | "running" | "broken">("stopped");
  const isLive = active && session === "running" && (mode === "photo" || microphone !== undefined);

  const lens = useMemo((): Lens | undefined => {
    const controller = camera?.controller;
    if (!camera || !controller || !device || !isLive) return undefined;
    const { short, long } = SIDES[mode];
    return {
      picture: screenIsSideways ? { width: long, height: short } : { width: short, height: long },
      canFlip,
      canExpose: device.supportsExposureBias,
      hasFlash: device.hasFlash,
      hasSound,
      focusAt: device.supportsFocusMetering ? (point) => adjust(camera.focusTo(point)) : undefined,
      zoom: {
        min: device.minZoom,
        max: device.maxZoom,
        get: () => controller.zoom,
        set: (zoom) => adjust(controller.setZoom(zoom)),
      },
      takePhoto: (options) => takePhoto(photos, options),
      record: () => record(videos),
    };
  }, [camera, device, isLive, mode, screenIsSideways, canFlip, hasSound, photos, videos]);

  function findTrouble(): Trouble | undefined {
    if (allowed === undefined) return undefined;
    if (!allowed) return "denied";
    if (!device) return hasNoCamera ? "missing" : undefined;
    return session === "broken" ? "busy" : undefined;
  }
  const trouble = findTrouble();
  useEffect(() => {
    onState({ lens, trouble });
  }, [onState, lens, trouble]);

  useEffect(() => {
    if (isLive && device?.supportsExposureBias)
      adjust(camera?.controller?.setExposureBias(exposureBias(exposureEv, device)));
  }, [camera, device, isLive, exposureEv]);

  if (!allowed || !device) return null;
  return (
    <Camera
      ref={setCamera}
      device={device}
      isActive={active}
      outputs={mode === "photo" ? [photos, frames] : [videos]}
      constraints={[{ resolutionBias: mode === "photo" ? photos : videos }]}
      orientationSource="custom"
      // Left to "auto", Android mirrors the preview but doesn't say so of its frames.
      mirrorMode={device.position === "front" ? "on" : "off"}
      // Android's faster surface can't be clipped by the stage.
      implementationMode="compatible"
      resizeMode="cover"
      onStarted={() => setSession("running")}
      onStopped={() => setSession((now) => (now === "broken" ? now : "stopped"))}
      onError={() => setSession("broken")}
      onInterruptionStarted={(reason) =>
        setSession(reason === "video-device-not-available-in-background" ? "stopped" : "broken")
      }
      onInterruptionEnded={() => setSession("running")}
      style={StyleSheet.absoluteFill}
    />
  );
}
