import { create } from "zustand";
import type { Post } from "@wayflag/contract/posts";

/** Set while the member chooses who gets a post. Messages shows the sheet. */
export const usePostToSend = create<Post | null>(() => null);
