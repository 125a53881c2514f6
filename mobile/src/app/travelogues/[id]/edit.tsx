import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { WithDraft } from "@/features/drafts/components/WithDraft";
import { BuilderScreen } from "@/features/travelogues/components/builder/BuilderScreen";
import { TRAVELOGUE_DRAFTS } from "@/features/travelogues/lib/travelogue-draft";

export default function BuilderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithDraft id={id} among={TRAVELOGUE_DRAFTS}>
      {(draft) => <BuilderScreen draft={draft} />}
    </WithDraft>
  );
}
