import { createContext, use } from "react";
import { SCHEMES, type Colors, type Scheme } from "@/constants/theme";
import { useSystemScheme } from "@/lib/device/system-scheme";
import { rememberedStore } from "@/lib/remembered-store";

export type ThemeChoice = "system" | "light" | "dark";

export const useThemeChoice = rememberedStore<{ choice: ThemeChoice }>("theme", {
  choice: "system",
});

/** Holds what it wraps to one scheme, whatever the member chose. */
export const FixedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const fixed = use(FixedScheme);
  const system = useSystemScheme() === "dark" ? "dark" : "light";
  const choice = useThemeChoice((state) => state.choice);
  return fixed ?? (choice === "system" ? system : choice);
}

export function useColors(): Colors {
  return SCHEMES[useScheme()];
}

/** A hook for a style sheet that depends on the scheme. Each sheet is built once. */
export function themed<Sheet>(build: (colors: Colors) => Sheet): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme): Sheet => (sheets[scheme] ??= build(SCHEMES[scheme]));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
