import type { PhoneLibrary } from "../lib/types";

/** A browser lets a page see only the files that the member chooses. */
export const phoneLibrary: PhoneLibrary | null = null;
