import { create } from "zustand";
import { explain } from "@/lib/api/failures";

interface Notice {
  text: string;
  action?: { label: string; run: () => void };
}

export const useToast = create<Notice | null>(() => null);

export function showToast(text: string, action?: Notice["action"]): void {
  useToast.setState({ text, action }, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

/** For work that a tap starts and nothing awaits: its failure becomes a toast. */
export function toastFailure(work: Promise<unknown>): void {
  work.catch((error: unknown) => showToast(explain(error)));
}
