import { useEffect, useId } from "react";
import { create } from "zustand";

/** A modal that is unmounted reports no dismissal. Without an animation, that takes a frame or two. */
const DISMISSAL_MS = 150;

const useLine = create<string[]>(() => []);

function leaveLine(id: string): void {
  useLine.setState((line) => line.filter((_, index) => index !== line.indexOf(id)), true);
}

/** iOS silently refuses a modal while another is showing or leaving, so there they take turns. */
export function useTurnToPresent(wanted: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!wanted) return;
    useLine.setState((line) => [...line, id], true);
    return () => void setTimeout(() => leaveLine(id), DISMISSAL_MS);
  }, [id, wanted]);
  return useLine(([first]) => first === id) && wanted;
}

/** Resolves once the system is free to present something of its own. */
export function overlaysGone(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useLine.subscribe(look);
    function look(line: string[]): void {
      if (line.length > 0) return;
      unsubscribe();
      resolve();
    }
    look(useLine.getState());
  });
}
