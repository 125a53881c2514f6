import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactNode } from "react";
import { RowsLoading } from "@/components/Bone";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { useCollection } from "@/lib/space/hooks";
import { DRAFTS, type Draft } from "../lib/draft";

/** Gives a screen its draft, or stands in for it while there is none. */
export function WithDraft({
  id,
  children,
}: {
  id: string;
  children: (draft: Draft) => ReactNode;
}): ReactNode {
  const { loaded, items } = useCollection(DRAFTS);
  const draft = items.get(id);
  if (draft) return children(draft);
  return (
    <Screen>
      <TopBar title="Draft" />
      {loaded ? (
        <Notice
          icon={FileCheck}
          title="This draft is finished"
          message="It was published or discarded."
        />
      ) : (
        <RowsLoading />
      )}
    </Screen>
  );
}
