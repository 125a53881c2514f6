import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LinkScreen } from "@/features/travelogues/components/reader/LinkScreen";

export default function SecretLinkRoute(): ReactNode {
  return <LinkScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
