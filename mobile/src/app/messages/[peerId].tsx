import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ThreadScreen } from "@/features/messages/components/ThreadScreen";

export default function ThreadRoute(): ReactNode {
  return <ThreadScreen peerId={useLocalSearchParams<{ peerId: string }>().peerId} />;
}
