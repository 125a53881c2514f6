import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { caption } from "@wayflag/contract/posts";
import { Button } from "@/components/Button";
import { GrowingInput } from "@/components/GrowingInput";
import { InlineError } from "@/components/InlineError";
import { LengthNote } from "@/components/LengthNote";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowGroup } from "@/components/Rows";
import { Screen, ScreenFoot } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { sendDraft } from "@/features/drafts/errands";
import { holdsWork, isEdit, type Draft } from "@/features/drafts/lib/draft";
import {
  changeDraft,
  forgetDraft,
  recallDraft,
  submitDraft,
} from "@/features/drafts/usecases/drafting";
import { useLibraryImport } from "@/features/library/hooks/use-library-import";
import { VisibilityRow } from "@/features/posts/components/VisibilityRow";
import { connection } from "@/lib/connection";
import { goBack, goToTab } from "@/lib/navigation";
import { useMember, useQueued } from "@/lib/space/hooks";
import { showToast, toastFailure } from "@/lib/toast";
import { confirmEdit } from "../usecases/confirm-edit";
import { confirmDiscard } from "../usecases/draft-choices";
import { ItemStrip } from "./ItemStrip";
import { PlaceField } from "./PlaceField";
import { SplitOffer } from "./SplitOffer";

const VISIBILITY_DETAILS = {
  public: "Others see the place, never your exact spot",
  private: "Only you see it, on your profile and your map",
};

function ComposeForm({ draft }: { draft: Draft }): ReactNode {
  const { space } = useMember();
  const editing = isEdit(draft);
  const change = (changes: (current: Draft) => Partial<Draft>): void =>
    toastFailure(changeDraft(space, draft.id, changes));
  const library = useLibraryImport(draft.items, (added) =>
    changeDraft(space, draft.id, ({ items }) => ({ items: [...items, ...added] })),
  );
  const ready =
    holdsWork(draft) &&
    draft.items.length > 0 &&
    caption.safeParse(draft.caption).success &&
    !library.importing;
  const finish = (): void => (editing ? goBack(`/posts/${draft.postId}`) : goToTab("/"));

  function leave(go: () => void): void {
    go();
    if (holdsWork(draft)) showToast("Saved in Drafts, under Me.");
    else toastFailure(forgetDraft(space, draft));
  }

  function send(drafts: Draft[]): void {
    toastFailure(Promise.all(drafts.map((one) => submitDraft(space, one))));
    finish();
    if (!connection.isOnline()) showToast("Saved as a draft. It goes out when you're back online.");
  }
  const submit = (): void => send([draft]);

  return (
    <Screen>
      <TopBar title={editing ? "Edit post" : "New post"} onBack={() => leave(goBack)}>
        {editing ? (
          holdsWork(draft) && (
            <Button
              label="Discard"
              look="link"
              onPress={() => confirmDiscard(space, draft, finish)}
            />
          )
        ) : (
          <Button label="Save draft" look="link" onPress={() => leave(finish)} />
        )}
      </TopBar>
      <OfflineBanner message="You can still publish." />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <ItemStrip
          draft={draft}
          importing={library.importing}
          onAdd={library.pick}
          onChange={(reorder) => change(({ items }) => ({ items: reorder(items) }))}
        />
        {draft.items.length === 0 && <InlineError message="Add a photo or a video." />}
        <GrowingInput
          label="Caption"
          placeholder="Write a caption…"
          value={draft.caption}
          onChangeText={(typed) => change(() => ({ caption: typed }))}
          style={styles.caption}
        />
        <LengthNote text={draft.caption} max={LIMITS.caption} />
        <RowGroup>
          <PlaceField draft={draft} onChange={(place) => change(() => ({ place }))} />
          <VisibilityRow
            value={draft.visibility}
            details={VISIBILITY_DETAILS}
            onChange={(visibility) => change(() => ({ visibility }))}
          />
        </RowGroup>
        {!editing && <SplitOffer draft={draft} canPublish={ready} onPublish={send} />}
      </ScrollView>
      <ScreenFoot>
        <Button
          label={editing ? "Save changes" : "Publish"}
          disabled={!ready}
          onPress={editing ? () => toastFailure(confirmEdit(space, draft, submit)) : submit}
        />
      </ScreenFoot>
    </Screen>
  );
}

/** A draft in the outbox can't be changed under it, so the member takes it back first. */
export function ComposeScreen({ draft }: { draft: Draft }): ReactNode {
  const { space } = useMember();
  const entry = useQueued(sendDraft).find(({ subject }) => subject === draft.id);
  if (!entry) return <ComposeForm draft={draft} />;
  return (
    <Screen>
      <TopBar title="Draft" />
      <Notice
        icon={CloudUpload}
        title={entry.failed ? "Not sent" : "On its way"}
        message={entry.failed?.reason ?? "This goes out by itself."}
      >
        <Button
          label="Take it back and edit"
          look="quiet"
          onPress={() => toastFailure(recallDraft(space, draft.id))}
        />
      </Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, padding: GUTTER },
  caption: { minHeight: 92 },
});
