import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import FilePen from "lucide-react-native/icons/file-pen";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { TravelogueSummary } from "@wayflag/contract/travelogues";
import { Photo } from "@/components/Photo";
import { PhotoTag } from "@/components/PhotoTag";
import { Scrim } from "@/components/Scrim";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CARD_RADIUS, FLOATING } from "@/constants/theme";
import { useSendingWords } from "@/features/compose/hooks/use-sending-words";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import { factsOf } from "../lib/facts";
import { photosOf, type TravelogueDraft } from "../lib/travelogue-draft";
import { useSending } from "../queries";

interface CardProps {
  title: string;
  detail: string;
  tag?: { label: string; icon: LucideIcon };
  href: Href;
  children: ReactNode;
}

function Card({ title, detail, tag, href, children }: CardProps): ReactNode {
  return (
    <Tap role="link" onPress={() => router.push(href)} style={styles.card}>
      {children}
      <Scrim>
        <Text variant="title" tone="white" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="smallStrong" tone="white" numberOfLines={1}>
          {detail}
        </Text>
      </Scrim>
      {tag && <PhotoTag {...tag} style={styles.tag} />}
    </Tap>
  );
}

const TAGS = {
  draft: { label: "Draft", icon: FilePen },
  changed: { label: "Unsaved changes", icon: FilePen },
  private: { label: "Private", icon: Lock },
  public: undefined,
};

export function TravelogueCard({ travelogue }: { travelogue: TravelogueSummary }): ReactNode {
  const { id, title, cover, status, visibility } = travelogue;
  return (
    <Card
      title={title}
      detail={factsOf(travelogue)}
      tag={TAGS[status === "draft" ? status : visibility]}
      href={`/travelogues/${id}`}
    >
      {cover && <Photo item={cover} size="preview" />}
    </Card>
  );
}

export function TravelogueDraftCard({
  draft: { id, title, blocks, baseVersion },
}: {
  draft: TravelogueDraft;
}): ReactNode {
  const entry = useSending(id);
  const [cover] = photosOf(blocks);
  return (
    <Card
      title={title.trim() || "Untitled"}
      detail={useSendingWords(entry)}
      tag={baseVersion === null ? TAGS.draft : TAGS.changed}
      href={`/travelogues/${id}${entry ? "" : "/edit"}`}
    >
      {cover && <DraftPicture item={cover.item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 16 / 9,
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
    backgroundColor: FLOATING.edge,
  },
  tag: { position: "absolute", top: 10, right: 10 },
});
