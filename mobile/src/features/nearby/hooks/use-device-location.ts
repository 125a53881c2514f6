import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { distanceKm } from "@wayflag/contract/geo";
import { locateDevice, type DeviceLocation } from "../device/location";

const GOOD_FOR_MS = 2 * 60_000;
/** A new position starts the list again, which a few steps aren't worth. */
const LEAST_MOVE_KM = 0.2;

/** Looks again whenever the tab or the app comes back, and never while the tab is hidden. */
export function useDeviceLocation(): UseQueryResult<DeviceLocation> {
  return useQuery({
    queryKey: ["device-location"],
    async queryFn({ client, queryKey }): Promise<DeviceLocation> {
      const before = client.getQueryData<DeviceLocation>(queryKey);
      // A browser's question can go unanswered for ever, so search is offered meanwhile.
      const now = await locateDevice(() =>
        client.setQueryData<DeviceLocation>(queryKey, { state: "off" }),
      );
      const hasStayed =
        before?.position &&
        now.position &&
        distanceKm(before.position, now.position) < LEAST_MOVE_KM;
      return hasStayed ? before : now;
    },
    enabled: useIsFocused(),
    networkMode: "always",
    staleTime: ({ state }) => (state.data?.position ? GOOD_FOR_MS : 0),
    meta: { fleeting: true },
  });
}
