import { z } from "zod";
import { useCollection, useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";

const UNSENT_TEXTS = {
  name: "unsent-texts",
  schema: z.object({ id: z.string(), text: z.string() }),
};

/** Like `useState`, for text that should still be there after leaving the screen or the app. */
export function useUnsentText(id: string): [string, (text: string) => void] {
  const texts = useMember().space.collection(UNSENT_TEXTS);
  const kept = useCollection(UNSENT_TEXTS).items.get(id);
  return [
    kept?.text ?? "",
    (text) => toastFailure(text ? texts.put({ id, text }) : texts.remove(id)),
  ];
}
