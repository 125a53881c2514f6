import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Place } from "@wayflag/contract/places";
import { Chip } from "@/components/Chip";
import { Row, ROW_INSET } from "@/components/Rows";
import { capturePosition, fixAwaitedUntil, type Draft } from "@/features/drafts/lib/draft";
import { PlaceSearchSheet } from "@/features/places/components/PlaceSearch";
import { whereabouts } from "@/features/places/lib/describe";
import { usePlaceAt } from "@/features/places/queries";

interface Props {
  draft: Draft;
  onChange: (place: Draft["place"]) => void;
}

function useIsBefore(timeMs: number): boolean {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (timeMs <= now) return;
    const timer = setTimeout(() => setNow(timeMs), timeMs - Date.now());
    return () => clearTimeout(timer);
  }, [timeMs, now]);
  return now < timeMs;
}

export function PlaceField({ draft, onChange }: Props): ReactNode {
  const [searching, setSearching] = useState(false);
  const position = capturePosition(draft);
  const awaitsFix = useIsBefore(fixAwaitedUntil(draft));
  const shot = draft.items.find((item) => item.type !== "posted" && item.position)?.type;
  const lookup = usePlaceAt(position);
  const suggested = lookup.data ? [lookup.data.place, ...lookup.data.alternatives] : [];
  const chosen = draft.place.by === "member" ? draft.place : null;
  const shown = chosen ? chosen.place : suggested[0];
  const choose = (place: Place | null): void => onChange({ by: "member", place });

  function describe(): { title: string; detail: string } {
    if (shown)
      return {
        title: shown.name,
        detail: [whereabouts(shown), !chosen && `from your ${shot}`].filter(Boolean).join(" · "),
      };
    if (chosen) return { title: "No place", detail: "This post won't put a flag on your map" };
    if (awaitsFix) return { title: "Finding the place…", detail: "Waiting for your location" };
    if (!position)
      return { title: "Choose a place", detail: "This has no location. Where was it taken?" };
    if (lookup.isFetching) return { title: "Finding the place…", detail: `From your ${shot}` };
    return {
      title: "The place will be named later",
      detail: `From your ${shot}, when the post goes out`,
    };
  }

  const chips = [
    ...suggested
      .filter(({ id }) => id !== shown?.id)
      .map((place) => (
        <Chip key={place.id} label={place.name} onCard onPress={() => choose(place)} />
      )),
    chosen && position && !lookup.data && (
      <Chip
        key="position"
        label={`Use the ${shot}'s place`}
        onCard
        onPress={() => onChange({ by: "position" })}
      />
    ),
    (chosen ? shown : position) && (
      <Chip key="none" label="No place" onCard onPress={() => choose(null)} />
    ),
  ].filter(Boolean);

  return (
    <View>
      <Row
        icon={MapPin}
        {...describe()}
        tone={!chosen && !position ? "accent" : "text"}
        onPress={() => setSearching(true)}
      />
      {chips.length > 0 && <View style={styles.chips}>{chips}</View>}
      {searching && (
        <PlaceSearchSheet near={position} onChoose={choose} onClose={() => setSearching(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginTop: -4,
    paddingLeft: ROW_INSET,
    paddingRight: 14,
    paddingBottom: 8,
  },
});
