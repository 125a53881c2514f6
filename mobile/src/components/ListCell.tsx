import type { KeyboardEvent, ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

const topOf = (cell: Element): number => cell.getBoundingClientRect().top;

const SORTS_ON_TAB: object = {
  onKeyDownCapture({ key, currentTarget: cell }: KeyboardEvent): void {
    if (key !== "Tab" || !cell.parentElement) return;
    const cells = Array.from(cell.parentElement.children).sort((a, b) => topOf(a) - topOf(b));
    // The others move around this cell, which would lose the focus if it moved.
    cell.before(...cells.slice(0, cells.indexOf(cell)));
    cell.after(...cells.slice(cells.indexOf(cell) + 1));
  },
};

function BrowserCell(props: ViewProps): ReactNode {
  return <View {...props} {...SORTS_ON_TAB} />;
}

/** FlashList reuses its cells in any order, and Tab would jump about with them. */
export const ListCell = Platform.OS === "web" ? BrowserCell : undefined;
