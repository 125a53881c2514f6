import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { getTravelogue } from "@wayflag/contract/travelogues";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { useSendingWords } from "@/features/compose/hooks/use-sending-words";
import { askToConfirm } from "@/lib/ask";
import type { Entry } from "@/lib/outbox/errand";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import {
  changeTravelogueDraft,
  discardTravelogueDraft,
  recallTravelogue,
} from "../usecases/drafting";

/** Stands in for a travelogue while it is in the outbox. */
export function SendingScreen({ id, entry }: { id: string; entry: Entry }): ReactNode {
  const { space } = useMember();
  const words = useSendingWords(entry);
  const { failed } = entry;
  const isStale = failed?.code === "stale_copy";

  async function reopen(): Promise<void> {
    if (isStale) {
      const latest = await space.api.call(getTravelogue, { id });
      await changeTravelogueDraft(space, id, ({ visibility }) => ({
        baseVersion: latest.version,
        isPublicNow: latest.visibility === "public",
        visibility: latest.visibility === "private" ? "private" : visibility,
      }));
    }
    router.replace(`/travelogues/${id}/edit`);
    await recallTravelogue(space, id);
  }

  function keepNewer(): void {
    askToConfirm(
      { title: "Discard your changes?", message: "The newer version stays as it is." },
      { label: "Discard", run: () => discardTravelogueDraft(space, id) },
    );
  }

  return (
    <Screen>
      <TopBar title="Travelogue" home="/travelogues" />
      <Notice
        icon={failed ? CircleAlert : CloudUpload}
        title={failed ? "Not sent" : words}
        message={
          failed
            ? `${failed.reason} What you wrote is kept.`
            : "It goes out by itself, so you needn't wait here."
        }
      >
        {failed && !isStale && (
          <Button label="Try again" onPress={() => toastFailure(space.outbox.retry(entry.id))} />
        )}
        <Button
          label={isStale ? "Review and use my version" : "Take it back and edit"}
          look="quiet"
          onPress={() => toastFailure(reopen())}
        />
        {isStale && <Button label="Keep the newer version" look="link" onPress={keepNewer} />}
      </Notice>
    </Screen>
  );
}
