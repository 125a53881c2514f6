import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ComposeScreen } from "@/features/compose/components/ComposeScreen";
import { WithDraft } from "@/features/drafts/components/WithDraft";

export default function ComposeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithDraft id={id}>{(draft) => <ComposeScreen draft={draft} />}</WithDraft>;
}
