import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ComposeScreen } from "@/features/compose/components/ComposeScreen";
import { WithDraft } from "@/features/drafts/components/WithDraft";
import { DRAFTS } from "@/features/drafts/lib/draft";

export default function ComposeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithDraft id={id} among={DRAFTS}>
      {(draft) => <ComposeScreen draft={draft} />}
    </WithDraft>
  );
}
