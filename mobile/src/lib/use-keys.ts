import type { KeyboardEvent } from "react";

type KeyPress = KeyboardEvent<HTMLElement>;

/** Props that make a view answer to keys in a browser. React Native's own types don't know them. */
export function useKeys(actions: Record<string, (event: KeyPress) => void>): object {
  return {
    onKeyDown(event: KeyPress): void {
      const action = actions[event.key];
      if (!action || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      action(event);
    },
  };
}
