import { getForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync } from "expo-media-library";
import { VisionCamera, type PermissionStatus } from "react-native-vision-camera";
import type { Permission, PermissionState } from "../lib/permission";

const FROM_EXPO = { granted: "granted", denied: "denied", undetermined: "prompt" } as const;

const FROM_CAMERA: Record<PermissionStatus, PermissionState> = {
  authorized: "granted",
  denied: "denied",
  restricted: "denied",
  "not-determined": "prompt",
};

/** Only reads. It never makes the system ask. */
export async function readPermissions(): Promise<Record<Permission, PermissionState>> {
  const library = await getPermissionsAsync(false, ["photo", "video"]);
  return {
    camera: FROM_CAMERA[VisionCamera.cameraPermissionStatus],
    microphone: FROM_CAMERA[VisionCamera.microphonePermissionStatus],
    location: FROM_EXPO[(await getForegroundPermissionsAsync()).status],
    library: library.accessPrivileges === "limited" ? "limited" : FROM_EXPO[library.status],
  };
}
