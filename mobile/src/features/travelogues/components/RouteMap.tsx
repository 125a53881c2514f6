import type { ReactNode } from "react";
import type { TravelRoute } from "@wayflag/contract/travel-route";
import { StillMap } from "@/canvas/StillMap";
import { useColumnWidth } from "@/lib/layout";
import { counted } from "@/lib/wording";

export function RouteMap({ route: { stops } }: { route: TravelRoute }): ReactNode {
  const height = useColumnWidth() * 0.52;
  if (stops.length === 0) return null;
  return (
    <StillMap
      stops={stops}
      route={stops.length > 1}
      label={`Route with ${counted(stops.length, "stop")}`}
      style={{ height }}
    />
  );
}
