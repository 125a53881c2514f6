import Camera from "lucide-react-native/icons/camera";
import Compass from "lucide-react-native/icons/compass";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII_KM, type NearbyPlace, type RadiusKm } from "@wayflag/contract/nearby";
import type { Post } from "@wayflag/contract/posts";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { RefreshButton } from "@/components/RefreshButton";
import { GUTTER } from "@/constants/theme";
import { PostGrid } from "@/features/posts/components/PostGrid";
import { goToTab } from "@/lib/navigation";
import { formatDistance } from "../lib/wording";
import { useNearby, type Centre } from "../queries";
import { PlaceRows } from "./PlaceRows";

interface Props {
  centre: Centre;
  radiusKm: RadiusKm;
  onRadiusChange: (radiusKm: RadiusKm) => void;
  onRefresh: () => void;
}

export function NearbyResults({ centre, radiusKm, onRadiusChange, onRefresh }: Props): ReactNode {
  const nearby = useNearby(centre, radiusKm);
  const pages = nearby.query.data?.pages;
  const { here, places = [] } = pages?.[0] ?? {};
  const distances = useMemo(
    () => new Map(pages?.flatMap(({ data }) => data).map(({ id, distanceKm }) => [id, distanceKm])),
    [pages],
  );
  const wider = RADII_KM.find((km) => km > radiusKm);

  function refresh(): Promise<void> {
    onRefresh();
    return nearby.refresh();
  }

  function noteOf({ id, place }: Post, large: boolean): string | undefined {
    if (!place || place.id === here?.id) return place?.name;
    const distance = formatDistance(distances.get(id) ?? 0);
    return large ? `${place.name} · ${distance}` : distance;
  }

  function howFar({ id, distanceKm }: NearbyPlace): string | undefined {
    if (id !== here?.id) return formatDistance(distanceKm);
    return centre.placeId ? undefined : "You're here";
  }

  return (
    <PostGrid
      mosaic
      list={{ ...nearby, refresh }}
      noteOf={noteOf}
      header={
        <View style={styles.header}>
          <View style={styles.controls}>
            <View role="radiogroup" aria-label="Radius" style={styles.radii}>
              {RADII_KM.map((km) => (
                <Chip
                  key={km}
                  label={`${km} km`}
                  selected={km === radiusKm}
                  onPress={() => onRadiusChange(km)}
                />
              ))}
            </View>
            <RefreshButton onRefresh={refresh} />
          </View>
          <PlaceRows places={places} noteOf={howFar} />
        </View>
      }
      empty={
        <Notice
          icon={Compass}
          title={`No posts within ${radiusKm} km`}
          message={
            wider ? "There may be some a little further out." : "Be the first to plant a flag here."
          }
        >
          {wider ? (
            <Button label={`Widen to ${wider} km`} onPress={() => onRadiusChange(wider)} />
          ) : (
            <Button label="Open camera" icon={Camera} onPress={() => goToTab("/camera")} />
          )}
        </Notice>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 14 },
  controls: { flexDirection: "row", alignItems: "flex-start", marginRight: -10 },
  radii: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
