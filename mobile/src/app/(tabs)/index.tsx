import type { ReactNode } from "react";
import { FeedScreen } from "@/features/feed/components/FeedScreen";
import { MessagesButton } from "@/features/messages/components/MessagesButton";
import { fetchRestOfApp } from "@/lazy-parts";

export default function FeedRoute(): ReactNode {
  return <FeedScreen onShownToMember={fetchRestOfApp} memberAction={<MessagesButton />} />;
}
