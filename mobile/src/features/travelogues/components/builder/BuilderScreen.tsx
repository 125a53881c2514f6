import { router } from "expo-router";
import ImagePlus from "lucide-react-native/icons/image-plus";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import type { Place } from "@wayflag/contract/places";
import { travelogueText, travelogueTitle } from "@wayflag/contract/travelogues";
import { Button } from "@/components/Button";
import { GrowingInput } from "@/components/GrowingInput";
import { IconButton } from "@/components/IconButton";
import { InlineError } from "@/components/InlineError";
import { LengthNote } from "@/components/LengthNote";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Row, RowGroup } from "@/components/Rows";
import { Screen, ScreenFoot } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { PlaceSearchSheet } from "@/features/places/components/PlaceSearch";
import { VisibilityRow } from "@/features/posts/components/VisibilityRow";
import { askToConfirm } from "@/lib/ask";
import { goBack } from "@/lib/navigation";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { usePlaceNames } from "../../hooks/use-place-names";
import { photosOf, type DraftPhoto, type TravelogueDraft } from "../../lib/travelogue-draft";
import { useSending } from "../../queries";
import {
  changeTravelogueDraft,
  discardTravelogueDraft,
  submitTravelogue,
  type DraftChange,
} from "../../usecases/drafting";
import { SendingScreen } from "../SendingScreen";
import { BlockList } from "./BlockList";
import { disclosuresOf, PublishSheet, type Disclosures } from "./PublishSheet";

const VISIBILITY_DETAILS = {
  public: "On your profile, for every member",
  private: "Only you, and whoever you give its secret link",
};

function faultOf({ title, blocks }: TravelogueDraft): string | undefined {
  if (!travelogueTitle.safeParse(title).success)
    return title.length > LIMITS.travelogueTitle ? "The title is too long." : "Give it a title.";
  if (photosOf(blocks).length === 0) return "Add a photo.";
  return blocks.some(
    (block) => block.kind === "text" && !travelogueText.safeParse(block.text).success,
  )
    ? "One of the texts is too long."
    : undefined;
}

function Builder({ draft }: { draft: TravelogueDraft }): ReactNode {
  const { space } = useMember();
  const [retagging, setRetagging] = useState<{ photos: DraftPhoto[]; isRequired?: boolean } | null>(
    null,
  );
  const [disclosures, setDisclosures] = useState<Disclosures | null>(null);
  usePlaceNames(draft);

  const isNew = draft.baseVersion === null;
  const fault = faultOf(draft);
  const change = (changes: DraftChange): void =>
    toastFailure(changeTravelogueDraft(space, draft.id, changes));

  function retag(place: Place | null): void {
    const ids = new Set(retagging?.photos.map(({ id }) => id));
    change(({ blocks }) => ({
      blocks: blocks.map((block) => (ids.has(block.id) ? { ...block, place } : block)),
    }));
    setRetagging(null);
  }

  function publish(showsWalk: boolean): void {
    toastFailure(submitTravelogue(space, { ...draft, showsWalk }));
    router.dismissTo(`/travelogues/${draft.id}`);
  }

  function checkAndPublish(): void {
    const [photos, toDisclose] = [photosOf(draft.blocks), disclosuresOf(draft)];
    if (photos.every(({ place }) => place === null)) setRetagging({ photos, isRequired: true });
    else if (toDisclose) setDisclosures(toDisclose);
    // A walk that the author wasn't shown must not appear later, when photos are deleted.
    else publish(false);
  }

  function confirmDiscard(): void {
    function run(): Promise<void> {
      goBack("/travelogues");
      return discardTravelogueDraft(space, draft.id);
    }
    askToConfirm(
      {
        title: isNew ? "Discard this travelogue?" : "Discard your changes?",
        message: "Your posts and your library keep their photos.",
      },
      { label: "Discard", run },
    );
  }

  const header = (
    <View style={styles.header}>
      <GrowingInput
        label="Title"
        variant="display"
        placeholder="Title"
        value={draft.title}
        onChangeText={(typed) => change(() => ({ title: typed.replace(/\n/g, " ") }))}
      />
      <LengthNote text={draft.title} max={LIMITS.travelogueTitle} />
      <RowGroup>
        <VisibilityRow
          value={draft.visibility}
          details={VISIBILITY_DETAILS}
          onChange={(visibility) => change(() => ({ visibility }))}
        />
        <Row
          icon={ImagePlus}
          title="Add photos"
          onPress={() => router.push(`/travelogues/${draft.id}/photos`)}
        />
      </RowGroup>
    </View>
  );

  return (
    <Screen>
      <TopBar title={isNew ? "New travelogue" : "Edit travelogue"} home="/travelogues">
        <IconButton icon={Trash} label="Discard" onPress={confirmDiscard} />
      </TopBar>
      <OfflineBanner message="This is saved as you type." />
      <BlockList draft={draft} header={header} onRetag={(photos) => setRetagging({ photos })} />
      <ScreenFoot>
        <InlineError message={fault} />
        <Button
          label={isNew ? "Publish" : "Save changes"}
          disabled={!!fault}
          onPress={checkAndPublish}
        />
      </ScreenFoot>
      {retagging && (
        <PlaceSearchSheet
          near={retagging.photos[0]?.position ?? undefined}
          onChoose={retag}
          onClose={() => setRetagging(null)}
        >
          {retagging.isRequired ? (
            <Text tone="quiet">None of these photos has a place. Where was this trip?</Text>
          ) : (
            <RowGroup>
              <Row icon={MapPinOff} title="No place" accessory={null} onPress={() => retag(null)} />
            </RowGroup>
          )}
        </PlaceSearchSheet>
      )}
      {disclosures && (
        <PublishSheet
          {...disclosures}
          showedWalk={draft.showsWalk}
          onPublish={publish}
          onClose={() => setDisclosures(null)}
        />
      )}
    </Screen>
  );
}

export function BuilderScreen({ draft }: { draft: TravelogueDraft }): ReactNode {
  const entry = useSending(draft.id);
  return entry ? <SendingScreen id={draft.id} entry={entry} /> : <Builder draft={draft} />;
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
