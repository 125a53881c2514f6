import { router } from "expo-router";
import type { ReactNode } from "react";
import { goBack } from "@/lib/navigation";
import { useMember } from "@/lib/space/hooks";
import { withPhotos, type DraftPhoto, type TravelogueDraft } from "../../lib/travelogue-draft";
import { useSending } from "../../queries";
import { changeTravelogueDraft, startTravelogue } from "../../usecases/drafting";
import { SendingScreen } from "../SendingScreen";
import { PhotoPicker } from "./PhotoPicker";

export function NewTravelogueScreen(): ReactNode {
  const { space } = useMember();
  async function start(photos: DraftPhoto[], title: string): Promise<void> {
    router.replace(`/travelogues/${await startTravelogue(space, title, photos)}/edit`);
  }
  return <PhotoPicker title="New travelogue" blocks={[]} onDone={start} />;
}

export function AddPhotosScreen({ draft }: { draft: TravelogueDraft }): ReactNode {
  const { space } = useMember();
  const entry = useSending(draft.id);
  if (entry) return <SendingScreen id={draft.id} entry={entry} />;

  async function add(photos: DraftPhoto[]): Promise<void> {
    await changeTravelogueDraft(space, draft.id, ({ blocks }) => ({
      blocks: withPhotos(blocks, photos),
    }));
    goBack(`/travelogues/${draft.id}/edit`);
  }
  return <PhotoPicker title="Add photos" blocks={draft.blocks} onDone={add} />;
}
