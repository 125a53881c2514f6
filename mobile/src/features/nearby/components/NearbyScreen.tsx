import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { DEFAULT_RADIUS_KM, type RadiusKm } from "@wayflag/contract/nearby";
import type { Place } from "@wayflag/contract/places";
import { IconButton } from "@/components/IconButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PageTitle } from "@/components/PageTitle";
import { Screen } from "@/components/Screen";
import { TabHeading } from "@/components/TabHeading";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { PlaceResults, PlaceSearchBox } from "@/features/places/components/PlaceSearch";
import { useOnline } from "@/lib/connection";
import { useDeviceLocation } from "../hooks/use-device-location";
import { isSameCentre, useLastAnswer } from "../queries";
import { NearbyResults } from "./NearbyResults";
import { NoLocation } from "./NoLocation";

function titleNear(place: Place | null | undefined): ReactNode {
  if (!place) return "Nearby";
  return (
    <>
      {"Near "}
      <Text variant="display" tone="accent">
        {place.name}
      </Text>
    </>
  );
}

export function NearbyScreen(): ReactNode {
  const location = useDeviceLocation();
  const lastAnswer = useLastAnswer();
  const [chosen, setChosen] = useState<Place>();
  const [radiusKm, setRadiusKm] = useState<RadiusKm>();
  /** Null while the member isn't searching. */
  const [typed, setTyped] = useState<string | null>(null);

  const position = location.data?.position;
  const saved = useOnline() ? undefined : lastAnswer;
  const centre =
    saved?.centre ?? (chosen ? { lat: chosen.lat, lng: chosen.lng, placeId: chosen.id } : position);
  const here = isSameCentre(lastAnswer?.centre, centre) ? lastAnswer?.here : chosen;
  const mustSearch = !centre && !location.isPending;
  const isSearching = typed !== null;

  function choose(place: Place): void {
    Keyboard.dismiss();
    setTyped(null);
    setChosen(place);
  }

  function renderBody(): ReactNode {
    if (centre && !typed?.trim()) {
      return (
        <NearbyResults
          centre={centre}
          radiusKm={radiusKm ?? saved?.radiusKm ?? DEFAULT_RADIUS_KM}
          onRadiusChange={setRadiusKm}
          onRefresh={() => void (chosen ?? location.refetch())}
        />
      );
    }
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {typed?.trim() ? (
          <View style={styles.inset}>
            <PlaceResults typed={typed} near={position} onChoose={choose} />
          </View>
        ) : (
          <NoLocation location={location} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen edges={["top"]}>
      <PageTitle title="Nearby" />
      <TabHeading title={titleNear(here)}>
        {chosen && (
          <IconButton
            icon={LocateFixed}
            label="Use my location"
            onPress={() => setChosen(undefined)}
          />
        )}
        {!mustSearch && (
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? "Close search" : "Search"}
            onPress={() => setTyped(isSearching ? null : "")}
          />
        )}
      </TabHeading>
      <OfflineBanner message={saved ? "Showing your last results." : "Nothing is saved yet."} />
      {(mustSearch || isSearching) && (
        <View style={styles.inset}>
          <PlaceSearchBox
            autoFocus={isSearching}
            value={typed ?? ""}
            onChangeText={(text) => setTyped(mustSearch && !text ? null : text)}
          />
        </View>
      )}
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
