import { fileURLToPath } from "node:url";

// This file sits as deep in src/ as the bundle does in dist/, so the paths hold for both.
const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = fromHere("../migrations");
export const DARKROOM_PROGRAM = fromHere("../dist/darkroom.js");
export const PLACES_DIR = fromHere("../../atlas/dist");
export const WEB_APP_DIR = fromHere("../../mobile/dist/web");
