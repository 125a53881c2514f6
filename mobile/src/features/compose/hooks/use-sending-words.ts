import { useStore } from "zustand";
import { useOnline } from "@/lib/connection";
import type { Entry } from "@/lib/outbox/errand";
import { useMember } from "@/lib/space/hooks";
import { sendingState } from "../lib/sending-state";

/** Where a draft stands, given its entry in the outbox if it has one. */
export function useSendingWords(entry: Entry | undefined): string {
  const online = useOnline();
  const progress = useStore(useMember().space.outbox.progress, (all) => entry && all[entry.id]);
  return entry ? sendingState(entry, progress, online).words : "Saved on this device";
}
