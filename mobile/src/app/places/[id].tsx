import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlaceScreen } from "@/features/nearby/components/PlaceScreen";

export default function PlaceRoute(): ReactNode {
  return <PlaceScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
