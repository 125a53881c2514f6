import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { reportReason, sendReport, type ReportKind } from "@wayflag/contract/moderation";
import { asMember } from "@/features/auth/stores/sign-in-sheet";
import { offerChoices, type Choice } from "@/lib/ask";
import { showToast } from "@/lib/toast";
import { nounFor, REASONS } from "../lib/wording";

interface Reported {
  kind: ReportKind;
  id: string;
  /** For a travelogue that was opened by its secret link. */
  linkToken?: string;
}

/** Asks for a reason, and sends the report. A guest signs in first. */
export function report({ kind, id, linkToken }: Reported): void {
  asMember(({ api }) =>
    offerChoices(
      {
        title: `What's wrong with this ${nounFor(kind)}?`,
        message: "A moderator will look at it. No one is told who reported it.",
      },
      reportReason.options.map((reason) => ({
        ...REASONS[reason],
        async run() {
          await api.call(sendReport, { kind, targetId: id, reason, linkToken });
          showToast("Reported. Thank you for telling us.");
        },
      })),
    ),
  );
}

/** The Report line of a sheet of choices. */
export function reportChoice(reported: Reported): Choice {
  return {
    label: `Report ${nounFor(reported.kind)}`,
    icon: ShieldAlert,
    run: () => report(reported),
  };
}
