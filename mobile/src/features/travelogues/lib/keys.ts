import type { QueryKey } from "@tanstack/react-query";
import { FROM_POSTS } from "@/features/posts/lib/cache";

// Deleting a post can take photos out of a travelogue.
export const TRAVELOGUE_LISTS = [...FROM_POSTS, "travelogues"];
export const travelogueKey = (id: string): QueryKey => [...FROM_POSTS, "travelogue", id];
