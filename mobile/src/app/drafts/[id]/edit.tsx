import { router, Stack, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { setCameraDraft } from "@/features/camera/stores/camera-draft";
import { WithDraft } from "@/features/drafts/components/WithDraft";
import { DRAFTS } from "@/features/drafts/lib/draft";
import { EditScreen } from "@/features/editor/components/EditScreen";
import { goBack } from "@/lib/navigation";

export default function EditRoute(): ReactNode {
  const { id, item, from } = useLocalSearchParams<{ id: string; item?: string; from?: string }>();
  const fromCamera = from === "camera";

  // The camera lets go of a draft that moves on to Compose, and gets it back on the way back.
  useFocusEffect(
    useCallback(() => {
      if (fromCamera) setCameraDraft(id);
    }, [fromCamera, id]),
  );

  function goToCompose(): void {
    if (!fromCamera) return goBack(`/drafts/${id}`);
    setCameraDraft(null);
    router.push(`/drafts/${id}`);
  }

  return (
    <>
      {/* On iOS, dragging a trim handle to the right would also swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <WithDraft id={id} among={DRAFTS}>
        {(draft) => <EditScreen draft={draft} firstItemId={item} onNext={goToCompose} />}
      </WithDraft>
    </>
  );
}
