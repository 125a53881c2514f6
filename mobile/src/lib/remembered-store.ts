import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { keyValueStore } from "@/lib/device/key-value";

const preferences = keyValueStore("preferences");

/** A device preference that survives a restart. Change it with `setState`. */
export function rememberedStore<State extends object>(
  name: string,
  defaults: State,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => defaults, { name, storage: createJSONStorage(() => preferences) }),
  );
}
