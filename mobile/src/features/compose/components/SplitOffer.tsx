import { router } from "expo-router";
import Split from "lucide-react-native/icons/split";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Row, RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { CONTROL_RADIUS } from "@/constants/theme";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import type { Draft } from "@/features/drafts/lib/draft";
import { whereabouts } from "@/features/places/lib/describe";
import { KIND_ICONS } from "@/features/places/lib/kinds";
import { usePlacesAt } from "@/features/places/queries";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { counted } from "@/lib/wording";
import { groupByTown } from "../lib/place-groups";
import { splitDraft } from "../usecases/split-draft";

interface Props {
  draft: Draft;
  canPublish: boolean;
  onPublish: (drafts: Draft[]) => void;
}

/** Offers one post per place when a new post's items come from several towns. */
export function SplitOffer({ draft, canPublish, onPublish }: Props): ReactNode {
  const { space } = useMember();
  const [stage, setStage] = useState<"offered" | "open" | "splitting">("offered");
  const places = usePlacesAt(
    draft.items.map((item) => (item.type === "posted" ? undefined : (item.position ?? undefined))),
  );
  const groups = places ? groupByTown(draft.items, places) : [];
  const wantsNoPlace = draft.place.by === "member" && !draft.place.place;
  if (groups.length < 2 || wantsNoPlace) return null;

  function split(then: (drafts: Draft[]) => void): void {
    setStage("splitting");
    const splitting = splitDraft(
      space,
      draft,
      groups.map(({ items }) => items),
    );
    toastFailure(splitting.then(then).finally(() => setStage("offered")));
  }

  const chosen = draft.place.by === "member" ? draft.place.place : null;
  return (
    <>
      <RowGroup>
        <Row
          icon={Split}
          title="One post per place"
          detail={`These were taken in ${groups.length} places. Give each its own flag.`}
          onPress={() => setStage("open")}
        />
      </RowGroup>
      {stage !== "offered" && (
        <Sheet title="One post per place" onClose={() => setStage("offered")}>
          <Text tone="quiet">
            Each post gets this caption and visibility, and its own flag on your map.
          </Text>
          <RowGroup>
            {groups.map(({ place: found, items }, index) => {
              const place = (index === 0 && chosen) || found;
              return (
                <Row
                  key={found.id}
                  icon={KIND_ICONS[place.kind]}
                  title={place.name}
                  detail={[counted(items.length, "shot"), whereabouts(place)]
                    .filter(Boolean)
                    .join(" · ")}
                  accessory={
                    <View style={styles.picture}>
                      {items[0] && <DraftPicture item={items[0]} />}
                    </View>
                  }
                />
              );
            })}
          </RowGroup>
          <Button
            label={`Publish ${groups.length} posts`}
            disabled={!canPublish || stage === "splitting"}
            onPress={() => split(onPublish)}
          />
          <Button
            label="Edit each as a draft"
            look="quiet"
            disabled={stage === "splitting"}
            onPress={() => split(() => router.dismissTo("/drafts"))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: CONTROL_RADIUS, overflow: "hidden" },
});
