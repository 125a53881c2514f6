import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import type {
  CameraDevice,
  CameraPhotoOutput,
  CameraVideoOutput,
} from "react-native-vision-camera";
import { releaseTemporary } from "@/lib/device/files";
import { askIfNeeded } from "@/lib/device/permission";
import { showToast } from "@/lib/toast";
import { MOST_EV } from "../lib/exposure";
import { cropOf, type Framing } from "../lib/framing";
import type { Recording } from "../lib/viewfinder";

/** VisionCamera gives bare paths, and Expo's modules take URIs. */
const fileUri = (path: string): string => `file://${path}`;

/** iOS takes stops. Android takes a count of steps of unknown size, so the slider spans its range. */
export function exposureBias(ev: number, device: CameraDevice): number {
  const { minExposureBias: min, maxExposureBias: max } = device;
  if (Platform.OS === "android") return Math.round((ev / MOST_EV) * (ev < 0 ? -min : max));
  return Math.min(max, Math.max(min, ev));
}

/** The manipulator turns the shot upright first, so the frame follows how the phone was held. */
async function cropToFrame(uri: string, framing: Framing): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const whole = await context.renderAsync();
    const { x, y, width, height } = cropOf(whole, framing);
    const framed = await context.crop({ originX: x, originY: y, width, height }).renderAsync();
    const saved = await framed.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    whole.release();
    framed.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

async function mayAddToLibrary(): Promise<boolean> {
  // From Android 11 on that needs no permission, and a request would be for reading.
  if (Platform.OS === "android" && Platform.Version >= 30) return true;
  const { granted } = await askIfNeeded(
    () => getPermissionsAsync(true),
    () => requestPermissionsAsync(true),
  );
  return granted;
}

async function moveToLibrary(uri: string): Promise<void> {
  try {
    if (await mayAddToLibrary()) await Asset.create(uri);
  } catch {
    showToast("The original couldn't be saved to your library.");
  } finally {
    releaseTemporary(uri);
  }
}

export async function takePhoto(
  output: CameraPhotoOutput,
  { flash, ...framing }: Framing & { flash: boolean },
): Promise<string> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: flash ? "on" : "off" }, {});
  const untouched = fileUri(filePath);
  return cropToFrame(untouched, framing).finally(() => void moveToLibrary(untouched));
}

export async function record(output: CameraVideoOutput): Promise<Recording> {
  const recorder = await output.createRecorder({});
  // It refuses only when the recording has already ended by itself.
  const stop = (): void => void recorder.stopRecording().catch(() => undefined);
  return new Promise((started, notStarted) => {
    const finished = new Promise<string>((resolve, reject) => {
      recorder
        .startRecording((path) => resolve(fileUri(path)), reject)
        .then(() => started({ finished, stop }), notStarted);
    });
  });
}
