import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactNode } from "react";
import { RowsLoading } from "@/components/Bone";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import type { CollectionKind, Identified } from "@/lib/collection";
import { useCollection } from "@/lib/space/hooks";

/** Gives a screen its draft, or stands in for it while there is none. */
export function WithDraft<Draft extends Identified>({
  id,
  among,
  children,
}: {
  id: string;
  among: CollectionKind<Draft>;
  children: (draft: Draft) => ReactNode;
}): ReactNode {
  const { loaded, items } = useCollection(among);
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
