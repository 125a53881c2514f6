import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProfileScreen } from "@/features/profile/components/ProfileScreen";

export default function ProfileRoute(): ReactNode {
  return <ProfileScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
