import { clear, createStore, del, get, set, values } from "idb-keyval";
import type { RecordStore } from "./types";

export function openRecords(name: string): RecordStore {
  const store = createStore(`wayflag.${name}`, "records");
  const otherTabs = new BroadcastChannel(`wayflag.${name}`);
  return {
    all: () => values(store),
    get: (id) => get(id, store),
    async set(id, json) {
      await set(id, json, store);
      otherTabs.postMessage(id);
    },
    async remove(id) {
      await del(id, store);
      otherTabs.postMessage(id);
    },
    clear: () => clear(store),
    watch(listener, signal) {
      otherTabs.addEventListener("message", ({ data }) => listener(String(data)), { signal });
    },
  };
}
