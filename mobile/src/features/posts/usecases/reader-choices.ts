import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { Post } from "@wayflag/contract/posts";
import { blockChoice } from "@/features/safety/usecases/block";
import { reportChoice } from "@/features/safety/usecases/report";
import { offerChoices } from "@/lib/ask";
import { backToTabs } from "@/lib/navigation";
import type { MemberSpace } from "@/lib/space/member-space";

export function offerReaderChoices(space: MemberSpace, { id, author }: Post): void {
  offerChoices({ title: `Post by ${author.displayName}` }, [
    {
      label: `Message ${author.displayName}`,
      icon: MessageSquare,
      run: () => router.push(`/messages/${author.id}`),
    },
    reportChoice({ kind: "post", id }),
    blockChoice(space, author, backToTabs),
  ]);
}
