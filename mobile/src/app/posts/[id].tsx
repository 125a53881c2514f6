import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PostScreen } from "@/features/posts/components/PostScreen";

export default function PostRoute(): ReactNode {
  return <PostScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
