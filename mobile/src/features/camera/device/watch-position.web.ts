import type { WatchPosition } from "../lib/locator";

/** Not expo-location: in a browser it mixes up its watch ids after a permission prompt. */
export const watchPosition: WatchPosition = (onFix, onDenied) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude }),
    (error) => {
      if (error.code === error.PERMISSION_DENIED) onDenied();
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
