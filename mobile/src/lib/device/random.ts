import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, which uuid draws on.
globalThis.crypto ??= { getRandomValues } as Crypto;
