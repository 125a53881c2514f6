import { createMMKV } from "react-native-mmkv";
import type { RecordStore } from "./types";

export function openRecords(name: string): RecordStore {
  const mmkv = createMMKV({ id: name });
  return {
    all: async () => mmkv.getAllKeys().flatMap((id) => mmkv.getString(id) ?? []),
    get: async (id) => mmkv.getString(id),
    set: async (id, json) => mmkv.set(id, json),
    remove: async (id) => void mmkv.remove(id),
    clear: async () => mmkv.clearAll(),
  };
}
