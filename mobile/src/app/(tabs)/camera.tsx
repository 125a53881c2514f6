import { router } from "expo-router";
import type { ReactNode } from "react";
import { CameraScreen } from "@/features/camera/components/CameraScreen";
import { startDraft } from "@/features/drafts/usecases/drafting";
import { useLibraryImport } from "@/features/library/hooks/use-library-import";
import { useMember } from "@/lib/space/hooks";

export default function CameraRoute(): ReactNode {
  const { space } = useMember();
  const library = useLibraryImport([], async (items) =>
    router.push(`/drafts/${(await startDraft(space, items)).id}`),
  );
  return <CameraScreen library={library} />;
}
