import { router } from "expo-router";
import type { ReactNode } from "react";
import { CameraScreen } from "@/features/camera/components/CameraScreen";
import { changeCameraItems, useCameraDraft } from "@/features/camera/stores/camera-draft";
import { useLibraryImport } from "@/features/library/hooks/use-library-import";
import { useMember } from "@/lib/space/hooks";

function openEditor(draftId: string, itemId = ""): void {
  router.push(`/drafts/${draftId}/edit?from=camera&item=${itemId}`);
}

export default function CameraRoute(): ReactNode {
  const { space } = useMember();
  const draft = useCameraDraft();
  const library = useLibraryImport(draft?.items ?? [], async (added) =>
    openEditor(await changeCameraItems(space, (items) => [...items, ...added]), added[0]?.id),
  );
  return <CameraScreen draft={draft} library={library} onNext={openEditor} />;
}
