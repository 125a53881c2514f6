import Check from "lucide-react-native/icons/check";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Trash from "lucide-react-native/icons/trash";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Byline } from "@wayflag/contract/members";
import type { Decision } from "@wayflag/contract/moderation";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Row, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { useMember } from "@/lib/space/hooks";
import { timeAgo } from "@/lib/wording";
import { nounFor, REASONS } from "../lib/wording";
import { useDecisions } from "../queries";
import { reinstate } from "../usecases/moderate";

const nameOf = (member: Byline | null): string => member?.displayName ?? "a former member";

function DecisionRow({ action, kind, reason, author, moderator, createdAt }: Decision): ReactNode {
  const { space } = useMember();
  const thing = `${nameOf(author)}'s ${nounFor(kind)}`;
  const heading = {
    dismiss: { icon: Check, title: `Dismissed a report of ${thing}` },
    remove: { icon: Trash, title: `Removed ${thing}` },
    suspend: { icon: UserX, title: `Suspended ${nameOf(author)}` },
    reinstate: { icon: UserCheck, title: `Let ${nameOf(author)} back in` },
  }[action];
  const facts = [reason && REASONS[reason].label, `By ${nameOf(moderator)}`];
  return (
    <RowGroup style={styles.decision}>
      <Row {...heading} detail={facts.filter(Boolean).join(" · ")} value={timeAgo(createdAt)} />
      {action === "suspend" && author?.suspended && (
        <Button label="Lift suspension" look="link" onPress={() => reinstate(space, author)} />
      )}
    </RowGroup>
  );
}

export function DecisionsScreen(): ReactNode {
  const decisions = useDecisions();
  return (
    <Screen>
      <TopBar title="Decisions" home="/reports" />
      <OfflineBanner />
      <PagedList
        source={decisions}
        data={decisions.items}
        renderItem={({ item }) => <DecisionRow {...item} />}
        skeleton={<RowsLoading />}
        empty={
          <Notice
            icon={ScrollText}
            title="No decisions yet"
            message="What any moderator does is recorded here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ decision: { marginHorizontal: GUTTER, marginTop: 10 } });
