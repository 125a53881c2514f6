import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Row } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { TopBar } from "@/components/TopBar";
import { useReports } from "../queries";
import { ReportCard } from "./ReportCard";

/** The way to the queue, for a moderator's Me. */
export function ReportsRow(): ReactNode {
  const { items, query } = useReports();
  return (
    <Row
      role="link"
      icon={ShieldCheck}
      title="Reports"
      value={items.length > 0 ? `${items.length}${query.hasNextPage ? "+" : ""} waiting` : ""}
      onPress={() => router.push("/reports")}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const reports = useReports();
  return (
    <Screen>
      <TopBar title="Reports" home="/me">
        <Button label="Decisions" look="link" onPress={() => router.push("/reports/decisions")} />
      </TopBar>
      <OfflineBanner />
      <PagedList
        source={reports}
        data={reports.items}
        renderItem={({ item }) => <ReportCard report={item} />}
        skeleton={<RowsLoading />}
        empty={
          <Notice
            icon={ShieldCheck}
            title="Nothing to review"
            message="New reports will appear here."
          />
        }
      />
    </Screen>
  );
}
