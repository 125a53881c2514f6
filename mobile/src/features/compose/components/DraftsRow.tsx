import { router } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { Row } from "@/components/Rows";
import { useDrafts, type ListedDraft } from "@/features/drafts/hooks/use-drafts";
import { useOnline } from "@/lib/connection";

function summarise(drafts: ListedDraft[], online: boolean): string {
  const failed = drafts.filter(({ entry }) => entry?.failed).length;
  const going = drafts.filter(({ entry }) => entry).length - failed;
  if (failed > 0) return `${failed} not sent`;
  if (going > 0) return `${going} ${online ? "going out" : "waiting for a connection"}`;
  return drafts.length > 0 ? String(drafts.length) : "";
}

export function DraftsRow(): ReactNode {
  const summary = summarise(useDrafts().drafts, useOnline());
  return (
    <Row
      role="link"
      icon={FilePen}
      title="Drafts"
      value={summary}
      onPress={() => router.push("/drafts")}
    />
  );
}
