import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import type { CountedPlace } from "@wayflag/contract/nearby";
import { Row, RowGroup } from "@/components/Rows";
import { KIND_ICONS } from "@/features/places/lib/kinds";
import { counted } from "@/lib/wording";
import { describePostCount } from "../lib/wording";

const SHOWN_AT_FIRST = 3;

interface Props<Listed> {
  places: Listed[];
  noteOf?: (place: Listed) => string | undefined;
}

/** A few places, those with posts by preference, so that the photos stay in view. It opens to all. */
export function PlaceRows<Listed extends CountedPlace>({
  places,
  noteOf,
}: Props<Listed>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (places.length === 0) return null;

  const leading = [
    ...places.filter(({ postCount }) => postCount > 0),
    ...places.filter(({ postCount }) => postCount === 0),
  ].slice(0, SHOWN_AT_FIRST);
  // The button takes a row itself, so it never stands in for just one.
  const folds = places.length > SHOWN_AT_FIRST + 1;

  return (
    <RowGroup>
      {places
        .filter((place) => isOpen || !folds || leading.includes(place))
        .map((place) => (
          <Row
            key={place.id}
            role="link"
            icon={KIND_ICONS[place.kind]}
            title={place.name}
            detail={describePostCount(place.postCount)}
            value={noteOf?.(place)}
            onPress={() => router.push(`/places/${place.id}`)}
          />
        ))}
      {folds && (
        <Row
          icon={isOpen ? ChevronUp : ChevronDown}
          title={isOpen ? "Fewer places" : counted(places.length - leading.length, "more place")}
          tone="accent"
          aria-expanded={isOpen}
          accessory={null}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </RowGroup>
  );
}
