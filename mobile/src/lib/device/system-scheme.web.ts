import { create } from "zustand";

const schemeOf = ({ matches }: { matches: boolean }): string => (matches ? "dark" : "light");

/**
 * react-native-web's hook reads its media query on every render, and Chromium reports no change
 * that has already been read. So this query is read only once.
 */
export const useSystemScheme = create<string>((set) => {
  const query = matchMedia("(prefers-color-scheme: dark)");
  query.addEventListener("change", (change) => set(schemeOf(change)));
  return schemeOf(query);
});
