import type { SecretStore } from "./types";

export function secretStore(name: string): SecretStore {
  return {
    read: () => localStorage.getItem(name),
    write: (secret) => localStorage.setItem(name, secret),
    watch(listener) {
      addEventListener("storage", ({ key }) => {
        if (key === name) listener();
      });
    },
  };
}
