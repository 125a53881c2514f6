import { create } from "zustand";
import { overlaysGone } from "@/lib/overlay-turns";
import { phoneLibrary } from "../device/phone-library";
import { openSystemPicker } from "../device/system-picker";
import type { MediaKinds, PickedFile } from "../lib/types";

type Answer = PickedFile[] | "system picker";

export interface PickRequest {
  limit: number;
  kinds: MediaKinds;
  onDone: (answer: Answer) => void;
}

/** Set while our own grid is open. */
export const usePickRequest = create<PickRequest | null>(() => null);

/** Our grid on a phone, the file dialog in a browser. A browser can't be held to `limit`. */
export async function pickFiles(
  limit: number,
  kinds: MediaKinds = "photos",
): Promise<PickedFile[]> {
  if (!phoneLibrary) return openSystemPicker(limit, kinds);
  const answer = await new Promise<Answer>((onDone) =>
    usePickRequest.setState({ limit, kinds, onDone }, true),
  );
  usePickRequest.setState(null, true);
  if (answer !== "system picker") return answer;
  // The grid goes first: iOS couldn't close it while the picker over it is still sliding away.
  await overlaysGone();
  return openSystemPicker(limit, kinds);
}
