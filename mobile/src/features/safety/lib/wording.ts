import type { LucideIcon } from "lucide-react-native";
import Copyright from "lucide-react-native/icons/copyright";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReportKind, ReportReason } from "@wayflag/contract/moderation";

export const REASONS: Record<ReportReason, { label: string; icon: LucideIcon }> = {
  spam: { label: "Spam or a scam", icon: Megaphone },
  harassment: { label: "Harassment or hate", icon: MessageSquareWarning },
  sexual: { label: "Nudity or sexual content", icon: EyeOff },
  violence: { label: "Violence or danger", icon: TriangleAlert },
  privacy: { label: "Someone's privacy", icon: Lock },
  stolen: { label: "Stolen work or a false identity", icon: Copyright },
  other: { label: "Something else", icon: ShieldAlert },
};

export function nounFor(kind: ReportKind): string {
  return kind === "member" ? "profile" : kind;
}
