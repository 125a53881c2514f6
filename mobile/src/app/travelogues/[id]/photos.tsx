import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WithDraft } from "@/features/drafts/components/WithDraft";
import { AddPhotosScreen } from "@/features/travelogues/components/picker/PickerScreens";
import { TRAVELOGUE_DRAFTS } from "@/features/travelogues/lib/travelogue-draft";

export default function AddPhotosRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithDraft id={id} among={TRAVELOGUE_DRAFTS}>
      {(draft) => <AddPhotosScreen draft={draft} />}
    </WithDraft>
  );
}
