import type { ReactNode } from "react";
import { FeedScreen } from "@/features/feed/components/FeedScreen";
import { fetchRestOfApp } from "@/lazy-parts";

export default function FeedRoute(): ReactNode {
  return <FeedScreen onShownToMember={fetchRestOfApp} />;
}
