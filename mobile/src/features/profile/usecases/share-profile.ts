import type { SharedProfile } from "@wayflag/contract/members";
import { shareLink } from "@/lib/share-link";

export function shareProfile({ url, displayName }: SharedProfile): void {
  void shareLink({ url, title: `${displayName} on Wayflag` });
}
