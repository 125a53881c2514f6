import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import { useDrafts, type ListedDraft } from "@/features/drafts/hooks/use-drafts";
import { isEdit } from "@/features/drafts/lib/draft";
import { goToTab } from "@/lib/navigation";
import { useMember } from "@/lib/space/hooks";
import { themed } from "@/lib/theme";
import { counted, timeAgo } from "@/lib/wording";
import { useSendingWords } from "../hooks/use-sending-words";
import { offerDraftChoices } from "../usecases/draft-choices";

function DraftCard({ draft, entry }: ListedDraft): ReactNode {
  const styles = useStyles();
  const { space } = useMember();
  const state = useSendingWords(entry);
  const offerOptions = (): void => offerDraftChoices(space, { draft, entry });
  const facts = [
    isEdit(draft) && "Changes to a post",
    counted(draft.items.length, "item"),
    draft.changedAt && timeAgo(draft.changedAt),
  ];

  return (
    <View style={styles.card}>
      <Tap
        onPress={entry ? offerOptions : () => router.push(`/drafts/${draft.id}`)}
        style={styles.summary}
      >
        <View style={styles.picture}>
          {draft.items[0] && <DraftPicture item={draft.items[0]} />}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {draft.caption.trim() || "No caption"}
          </Text>
          <Text variant="small" tone="quiet">
            {facts.filter(Boolean).join(" · ")}
          </Text>
          <Text variant="smallStrong" tone={entry ? "accent" : "quiet"}>
            {state}
          </Text>
        </View>
      </Tap>
      <IconButton icon={Ellipsis} label="Draft options" tone="quiet" onPress={offerOptions} />
    </View>
  );
}

export function DraftsScreen(): ReactNode {
  const styles = useStyles();
  const { loaded, drafts } = useDrafts();
  return (
    <Screen>
      <TopBar title="Drafts" home="/me" />
      <OfflineBanner message="Your drafts are safe." />
      <ScrollView contentContainerStyle={styles.list}>
        {!loaded && <RowsLoading />}
        {drafts.map((listed) => (
          <DraftCard key={listed.draft.id} {...listed} />
        ))}
        {loaded && drafts.length === 0 && (
          <Notice
            icon={FilePen}
            title="No drafts"
            message="A post that you start is kept here until it is published."
          >
            <Button label="Open camera" icon={Camera} onPress={() => goToTab("/camera")} />
          </Notice>
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    list: { flexGrow: 1, gap: 10, padding: GUTTER },
    card: {
      flexDirection: "row",
      alignItems: "center",
      paddingRight: 4,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
    picture: {
      width: 64,
      height: 64,
      borderRadius: 10,
      overflow: "hidden",
      backgroundColor: colors.hairline,
    },
    words: { flex: 1 },
  }),
);
