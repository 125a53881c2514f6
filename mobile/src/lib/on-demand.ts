import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { NoAnswer } from "@/lib/api/failures";
import { useOnline } from "@/lib/connection";

/** Code that browsers fetch apart from the app's first load. */
export interface OnDemand<Module> {
  load: () => Promise<Module>;
  loaded: Module | undefined;
}

const everything: OnDemand<unknown>[] = [];

export function onDemand<Module>(importModule: () => Promise<Module>): OnDemand<Module> {
  let loading: Promise<Module> | undefined;
  const part: OnDemand<Module> = {
    loaded: undefined,
    async load() {
      try {
        return (part.loaded = await (loading ??= importModule()));
      } catch (cause) {
        loading = undefined;
        throw new NoAnswer({ cause });
      }
    },
  };
  everything.push(part);
  return part;
}

/** Loads every part, so that going offline breaks no screen. A phone has them all installed. */
export function fetchRestOfApp(): void {
  if (Platform.OS === "web") void Promise.allSettled(everything.map((part) => part.load()));
}

export interface Demanded<Module> {
  module: Module | undefined;
  failed: boolean;
  retry: () => void;
}

/** Loads a part for a screen, and tries again when the connection returns. */
export function useOnDemand<Module>(part: OnDemand<Module>): Demanded<Module> {
  const online = useOnline();
  const [outcome, setOutcome] = useState({ module: part.loaded, failed: false });
  const [tries, setTries] = useState(0);
  useEffect(() => {
    part.load().then(
      (module) => setOutcome({ module, failed: false }),
      () => setOutcome({ module: undefined, failed: true }),
    );
  }, [part, online, tries]);
  return { ...outcome, retry: () => setTries(tries + 1) };
}
