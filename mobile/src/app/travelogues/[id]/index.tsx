import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TravelogueScreen } from "@/features/travelogues/components/reader/TravelogueScreen";

export default function TravelogueRoute(): ReactNode {
  return <TravelogueScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
