import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from "expo-location";
import { askIfNeeded } from "@/lib/device/permission";
import type { WatchPosition } from "../lib/locator";

/** A phone first hands over the last fix that it had, which can be from before a flight. */
const STALE_AFTER_MS = 60_000;

export const watchPosition: WatchPosition = (onFix, onDenied) => {
  let wanted = true;

  async function subscribe(): Promise<LocationSubscription> {
    const { granted } = await askIfNeeded(
      getForegroundPermissionsAsync,
      requestForegroundPermissionsAsync,
    );
    if (!granted) throw new Error("Location is denied");
    return watchPositionAsync(
      { accuracy: Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      ({ coords, timestamp }) => {
        if (wanted && Date.now() - timestamp < STALE_AFTER_MS)
          onFix({ lat: coords.latitude, lng: coords.longitude });
      },
    );
  }

  const subscribing = subscribe().catch(() => {
    if (wanted) onDenied();
  });
  return () => {
    wanted = false;
    void subscribing.then((subscription) => subscription?.remove());
  };
};
