import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Blackout } from "@/components/Blackout";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import { sendDraft } from "@/features/drafts/errands";
import type { Draft, DraftItem } from "@/features/drafts/lib/draft";
import { changeItems } from "@/features/drafts/usecases/drafting";
import { askToConfirm } from "@/lib/ask";
import { goBack } from "@/lib/navigation";
import { useMember, useQueued } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import { PhotoEditor } from "./PhotoEditor";
import { Swatch, SWATCH_ROW } from "./Swatch";
import { VideoEditor } from "./VideoEditor";

interface Props {
  draft: Draft;
  firstItemId: string | undefined;
  onNext: () => void;
}

export function EditScreen({ draft, firstItemId, onNext }: Props): ReactNode {
  const { space } = useMember();
  const [chosenId, setChosenId] = useState(firstItemId);
  const isSent = useQueued(sendDraft).some(({ subject }) => subject === draft.id);
  const items = draft.items.filter((candidate) => candidate.type !== "posted");
  const item = items.find(({ id }) => id === chosenId) ?? items[0];
  if (!item || isSent) {
    const message = isSent
      ? "This draft is on its way."
      : "This draft has no new photos or videos.";
    return (
      <Blackout>
        <Screen>
          <TopBar title="Edit" home={`/drafts/${draft.id}`} />
          <Notice icon={Images} title="Nothing to edit" message={message} />
        </Screen>
      </Blackout>
    );
  }

  const changeEach = (change: (other: DraftItem) => DraftItem | []): void =>
    toastFailure(changeItems(space, draft.id, (all) => all.flatMap(change)));

  const setFilter = (filterId: string | null, onAll = false): void =>
    changeEach((other) =>
      other.type === "photo" && (onAll || other.id === item.id) ? { ...other, filterId } : other,
    );

  const confirmRemoval = (): void =>
    askToConfirm(
      { title: `Remove this ${item.type}?`, message: "It is taken out of this draft for good." },
      {
        label: "Remove",
        run() {
          if (items.length === 1) goBack("/camera");
          changeEach((other) => (other.id === item.id ? [] : other));
        },
      },
    );

  return (
    <Blackout>
      <Screen>
        <TopBar
          title={items.length > 1 ? `Edit ${items.indexOf(item) + 1} of ${items.length}` : "Edit"}
          home="/camera"
        >
          <Button label="Next" look="link" onPress={onNext} />
        </TopBar>
        <View style={styles.items}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            {items.length > 1 && (
              <View role="radiogroup" aria-label="Items" style={SWATCH_ROW}>
                {items.map((other, index) => (
                  <Swatch
                    key={other.id}
                    label={`${other.type === "photo" ? "Photo" : "Video"} ${index + 1}`}
                    side={38}
                    selected={other === item}
                    onPress={() => setChosenId(other.id)}
                  >
                    <DraftPicture item={other} />
                  </Swatch>
                ))}
              </View>
            )}
          </ScrollView>
          <IconButton
            icon={Trash}
            label={`Remove this ${item.type}`}
            tone="quiet"
            onPress={confirmRemoval}
          />
        </View>
        {item.type === "photo" ? (
          <PhotoEditor
            key={item.id}
            photo={item}
            photos={items.filter((other) => other.type === "photo")}
            onFilter={setFilter}
            onApplyToAll={() => setFilter(item.filterId, true)}
          />
        ) : (
          <VideoEditor
            key={item.id}
            video={item}
            onTrim={(trim) =>
              changeEach((other) => (other.id === item.id ? { ...other, trim } : other))
            }
          />
        )}
      </Screen>
    </Blackout>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: "row", alignItems: "center", paddingRight: 6, paddingVertical: 6 },
});
