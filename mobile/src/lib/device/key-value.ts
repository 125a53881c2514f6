import { createMMKV } from "react-native-mmkv";
import type { KeyValueStore } from "./types";

export function keyValueStore(id: string): KeyValueStore {
  const mmkv = createMMKV({ id });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}
