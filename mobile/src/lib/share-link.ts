import { tell } from "@/lib/ask";
import { handOverLink } from "@/lib/device/hand-over-link";
import { showToast } from "@/lib/toast";

/** Opens the system's share sheet. A browser without one copies the link, or else shows it. */
export async function shareLink({ url, title }: { url: string; title: string }): Promise<void> {
  try {
    if (await handOverLink(url, title)) showToast("Link copied.");
  } catch {
    tell({ title: "Copy this link", message: url });
  }
}
