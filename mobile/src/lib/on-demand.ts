import { useEffect, useState } from "react";
import { NoAnswer } from "@/lib/api/failures";
import { useOnline } from "@/lib/connection";

/** Code that browsers fetch apart from the app's first load. */
export interface OnDemand<Module> {
  load: () => Promise<Module>;
  loaded: Module | undefined;
}

/** Each part is also listed in lazy-parts.ts. */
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
  return part;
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
