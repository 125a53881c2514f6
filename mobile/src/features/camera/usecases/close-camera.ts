import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import FilePen from "lucide-react-native/icons/file-pen";
import Trash from "lucide-react-native/icons/trash";
import { discardDraft } from "@/features/drafts/usecases/drafting";
import { offerChoices } from "@/lib/ask";
import type { MemberSpace } from "@/lib/space/member-space";
import { cameraDraft, setCameraDraft } from "../stores/camera-draft";

const leave = (): void => router.navigate("/");

export function closeCamera(space: MemberSpace): void {
  const draft = cameraDraft(space);
  if (!draft) return leave();
  offerChoices({ title: "Keep what you have?" }, [
    {
      label: "Carry on later",
      detail: "It waits in the camera for your next shots",
      icon: Camera,
      run: leave,
    },
    {
      label: "Save as a draft",
      detail: "It waits under Me, and the camera starts afresh",
      icon: FilePen,
      run() {
        setCameraDraft(null);
        leave();
      },
    },
    {
      label: "Discard",
      icon: Trash,
      destructive: true,
      run() {
        leave();
        return discardDraft(space, draft);
      },
    },
  ]);
}
