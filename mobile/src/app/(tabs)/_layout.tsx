import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TAB_BAR_POSITION, TabBar } from "@/components/TabBar";
import { TabScene } from "@/components/TabScene";
import { MembersOnly } from "@/features/auth/components/MembersOnly";
import { asMember } from "@/features/auth/stores/sign-in-sheet";
import { OutboxChip } from "@/features/compose/components/OutboxChip";
import { sendDraft } from "@/features/drafts/errands";
import { sendTravelogue } from "@/features/travelogues/errands";

const DRAFT_LISTS = { [sendDraft.kind]: "/drafts", [sendTravelogue.kind]: "/travelogues" };

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: TAB_BAR_POSITION }}
      screenLayout={({ route, children }) => (
        <TabScene>
          {route.name === "index" ? children : <MembersOnly>{children}</MembersOnly>}
        </TabScene>
      )}
      tabBar={(props) => (
        <TabBar {...props} gate={asMember}>
          <OutboxChip listedAt={DRAFT_LISTS} />
        </TabBar>
      )}
    />
  );
}
