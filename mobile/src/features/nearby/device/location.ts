import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location";
import { Linking, Platform } from "react-native";
import { roundPosition, type Position } from "@wayflag/contract/geo";
import { tell } from "@/lib/ask";

const PATIENCE_MS = 15_000;
const OLDEST_USEFUL_MS = 30 * 60_000;
/** Without `maximumAge`, a browser gives the first position it ever found. */
const FIX_OPTIONS = {
  accuracy: Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

export type DeviceLocation =
  { state: "found"; position: Position } | { state: "off" | "not-found"; position?: undefined };

function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** To about 100 m, which is all that Nearby needs. It asks for permission only the first time. */
export async function locateDevice(onAsking?: () => void): Promise<DeviceLocation> {
  let { status } = await getForegroundPermissionsAsync();
  if (status === "undetermined") {
    onAsking?.();
    ({ status } = await requestForegroundPermissionsAsync());
  }
  if (status !== "granted" || !(await hasServicesEnabledAsync())) return { state: "off" };

  const fix = (await freshFix()) ?? (await getLastKnownPositionAsync({ maxAge: OLDEST_USEFUL_MS }));
  if (!fix) return { state: "not-found" };
  const { latitude: lat, longitude: lng } = fix.coords;
  return { state: "found", position: roundPosition({ lat, lng }, 3) };
}

/** Asks again where the system allows that, and otherwise leads to the switch. */
export async function turnOnLocation(): Promise<void> {
  const title = "Turn on location";
  if (!(await hasServicesEnabledAsync()))
    return tell({ title, message: "Location is switched off in this device's settings." });

  const { status, canAskAgain } = await requestForegroundPermissionsAsync();
  if (status === "granted") return;
  if (Platform.OS === "web")
    tell({ title, message: "Allow location for this site in your browser, then try again." });
  else if (!canAskAgain) await Linking.openSettings();
}
