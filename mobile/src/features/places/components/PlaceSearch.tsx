import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import type { Position } from "@wayflag/contract/geo";
import type { Place } from "@wayflag/contract/places";
import { RowsLoading } from "@/components/Bone";
import { Field, type FieldProps } from "@/components/Field";
import { Glyph } from "@/components/Glyph";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { Row, RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { whereabouts } from "../lib/describe";
import { KIND_ICONS } from "../lib/kinds";
import { usePlaceSearch } from "../queries";

export function PlaceSearchBox(props: Partial<FieldProps>): ReactNode {
  return (
    <Field
      label="Search for a place"
      hideLabel
      placeholder="Search towns and sights"
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
      before={<Glyph icon={Search} size={20} tone="quiet" />}
      {...props}
    />
  );
}

interface Choosing {
  /** Nearer places rank higher. */
  near?: Position;
  onChoose: (place: Place) => void;
}

export function PlaceResults({ typed, near, onChoose }: Choosing & { typed: string }): ReactNode {
  const search = usePlaceSearch(typed, near);
  if (!typed.trim()) return null;
  if (!search.data || search.isPaused)
    return <NotLoaded query={search} skeleton={<RowsLoading />} />;
  if (search.data.length === 0) {
    return (
      <Notice
        icon={SearchX}
        title="No place by that name"
        message="Check the spelling, or try the nearest town."
      />
    );
  }
  return (
    <RowGroup>
      {search.data.map((place) => (
        <Row
          key={place.id}
          icon={KIND_ICONS[place.kind]}
          title={place.name}
          detail={whereabouts(place)}
          accessory={null}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  );
}

interface SheetProps extends Choosing {
  onClose: () => void;
  /** Shown until the member types. */
  children?: ReactNode;
}

export function PlaceSearchSheet({ near, onChoose, onClose, children }: SheetProps): ReactNode {
  const [typed, setTyped] = useState("");
  function choose(place: Place): void {
    onClose();
    onChoose(place);
  }
  return (
    <Sheet
      title="Choose a place"
      onClose={onClose}
      pinned={<PlaceSearchBox autoFocus value={typed} onChangeText={setTyped} />}
    >
      {!typed.trim() &&
        (children ?? (
          <Notice
            icon={MapPin}
            title="Where was this?"
            message="Type the name of a town, a park or a landmark."
          />
        ))}
      <PlaceResults typed={typed} near={near} onChoose={choose} />
    </Sheet>
  );
}
