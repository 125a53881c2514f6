import { useState, type ReactNode } from "react";
import { localDay } from "@wayflag/contract/capture-time";
import { LIMITS } from "@wayflag/contract/limits";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { useCandidates } from "../../hooks/use-candidates";
import { useKnownTowns } from "../../hooks/use-known-towns";
import type { Candidate } from "../../lib/candidates";
import { dayRange, daySpan } from "../../lib/days";
import { photosOf, type DraftBlock, type DraftPhoto } from "../../lib/travelogue-draft";
import { nameTrip } from "../../lib/trip-names";
import { TickScreen } from "./TickScreen";
import { TripList } from "./TripList";

interface Props {
  title: string;
  /** What the travelogue holds already. */
  blocks: DraftBlock[];
  onDone: (photos: DraftPhoto[], suggestedTitle: string) => Promise<void>;
}

/** First a trip or a range of dates, then the photos to keep. */
export function PhotoPicker({ title, blocks, onDone }: Props): ReactNode {
  const [alreadyTaken] = useState(() => photosOf(blocks));
  const candidates = useCandidates(alreadyTaken);
  const towns = useKnownTowns();
  const [pile, setPile] = useState<{ photos: Candidate[]; startsWithSuggestion: boolean } | null>(
    null,
  );

  const titleFor = (photos: DraftPhoto[]): string =>
    nameTrip(photos, towns) ?? dayRange(...daySpan(photos.map(({ takenAt }) => localDay(takenAt))));

  if (pile) {
    return (
      <TickScreen
        {...pile}
        room={LIMITS.travelogueBlocks - blocks.length}
        onBack={() => setPile(null)}
        onDone={(photos) => onDone(photos, titleFor(photos))}
      />
    );
  }
  return (
    <Screen>
      <TopBar title={title} home="/travelogues" />
      <OfflineBanner message="You can build it now and publish later." />
      <TripList
        candidates={candidates}
        towns={towns}
        onTrip={(photos) => setPile({ photos, startsWithSuggestion: blocks.length === 0 })}
        onBrowse={(photos) => setPile({ photos, startsWithSuggestion: false })}
      />
    </Screen>
  );
}
