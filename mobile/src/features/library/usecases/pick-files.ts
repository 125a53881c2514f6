import { create } from "zustand";
import { phoneLibrary } from "../device/phone-library";
import { openSystemPicker } from "../device/system-picker";
import type { MediaKinds, PickedFile } from "../lib/types";

export interface PickRequest {
  limit: number;
  kinds: MediaKinds;
  onDone: (files: PickedFile[]) => void;
}

/** Set while our own grid is open. */
export const usePickRequest = create<PickRequest | null>(() => null);

/** Our grid on a phone, the file dialog in a browser. A browser can't be held to `limit`. */
export async function pickFiles(
  limit: number,
  kinds: MediaKinds = "photos",
): Promise<PickedFile[]> {
  if (!phoneLibrary) return openSystemPicker(limit, kinds);
  const files = await new Promise<PickedFile[]>((onDone) =>
    usePickRequest.setState({ limit, kinds, onDone }, true),
  );
  usePickRequest.setState(null, true);
  return files;
}
