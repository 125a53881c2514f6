import type { UseQueryResult } from "@tanstack/react-query";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { GridLoading } from "@/components/GridLoading";
import { Notice } from "@/components/Notice";
import { toastFailure } from "@/lib/toast";
import { turnOnLocation, type DeviceLocation } from "../device/location";

/** Stands in for the results until the device's position is known. */
export function NoLocation({ location }: { location: UseQueryResult<DeviceLocation> }): ReactNode {
  const lookAgain = (): Promise<unknown> => location.refetch();
  if (location.isPending) {
    return (
      <>
        <RowsLoading />
        <GridLoading />
      </>
    );
  }
  if (location.data?.state === "off") {
    return (
      <Notice
        icon={MapPinOff}
        title="Turn on location to see nearby"
        message="Or search for a place to see its photos."
      >
        <Button
          label="Allow location"
          busy={location.isFetching}
          onPress={() => toastFailure(turnOnLocation().then(lookAgain))}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon={LocateOff}
      title="We couldn't find where you are"
      message="Try again under open sky, or search for a place."
    >
      <Button label="Try again" look="quiet" busy={location.isFetching} onPress={lookAgain} />
    </Notice>
  );
}
