import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlagPostsScreen } from "@/features/footprints/components/FlagPostsScreen";

export default function FlagPostsRoute(): ReactNode {
  const { at = "" } = useLocalSearchParams();
  return <FlagPostsScreen placeIds={String(at)} />;
}
