import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from "expo-secure-store";
import type { SecretStore } from "./types";

// An upload that goes on in the background needs the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secretStore(name: string): SecretStore {
  return {
    read: () => getItem(name, OPTIONS),
    write: (secret) => setItem(name, secret, OPTIONS),
  };
}
