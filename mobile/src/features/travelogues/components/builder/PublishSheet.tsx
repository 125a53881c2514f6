import Footprints from "lucide-react-native/icons/footprints";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TravelRoute } from "@wayflag/contract/travel-route";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row, ROW_INSET, RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { counted } from "@/lib/wording";
import { photosOf, possibleWalk, type TravelogueDraft } from "../../lib/travelogue-draft";
import { RouteMap } from "../RouteMap";

/** What readers will see that the author may not expect. */
export interface Disclosures {
  privatePhotos: number;
  walk: TravelRoute | null;
}

export function disclosuresOf(draft: TravelogueDraft): Disclosures | null {
  const privatePhotos = photosOf(draft.blocks).filter((photo) => photo.fromPrivatePost).length;
  const walk = possibleWalk(draft);
  return privatePhotos > 0 || walk ? { privatePhotos, walk } : null;
}

interface Props extends Disclosures {
  showedWalk: boolean;
  onPublish: (showsWalk: boolean) => void;
  onClose: () => void;
}

export function PublishSheet({
  privatePhotos,
  walk,
  showedWalk,
  onPublish,
  onClose,
}: Props): ReactNode {
  const [showsWalk, setShowsWalk] = useState(showedWalk && walk !== null);
  return (
    <Sheet title="Before you publish" onClose={onClose}>
      {walk && <RouteMap route={walk} />}
      <RowGroup>
        {walk && (
          <View>
            <Row
              icon={Footprints}
              title="This route follows your photos"
              detail="It shows where you walked, to about 100 m."
            />
            <View role="radiogroup" aria-label="Route" style={styles.choices}>
              <Chip
                label="Show it"
                onCard
                selected={showsWalk}
                onPress={() => setShowsWalk(true)}
              />
              <Chip
                label="Leave it out"
                onCard
                selected={!showsWalk}
                onPress={() => setShowsWalk(false)}
              />
            </View>
          </View>
        )}
        {privatePhotos > 0 && (
          <Row
            icon={Lock}
            title={`${counted(privatePhotos, "photo is from a private post", "photos are from private posts")}`}
            detail={`Whoever can open this travelogue will see ${privatePhotos === 1 ? "it" : "them"} here.`}
          />
        )}
      </RowGroup>
      <Button label="Publish" onPress={() => onPublish(showsWalk)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    paddingLeft: ROW_INSET,
    paddingBottom: 8,
  },
});
