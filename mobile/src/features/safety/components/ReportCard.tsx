import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import type { MediaItem } from "@wayflag/contract/media";
import type { Report } from "@wayflag/contract/moderation";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Photo } from "@/components/Photo";
import { PhotoTag } from "@/components/PhotoTag";
import { MemberLink } from "@/components/MemberLink";
import { Row, RowGroup } from "@/components/Rows";
import { SidewaysList } from "@/components/SidewaysList";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CONTROL_RADIUS, GUTTER } from "@/constants/theme";
import { useMember } from "@/lib/space/hooks";
import { timeAgo } from "@/lib/wording";
import { nounFor, REASONS } from "../lib/wording";
import { decide } from "../usecases/moderate";

const FOLDED_LENGTH = 1000;

function Exhibit({ item, number }: { item: MediaItem; number: number }): ReactNode {
  return (
    <Tap
      role="link"
      aria-label={`Open reported ${item.type} ${number}`}
      onPress={() => void Linking.openURL(item.url)}
      style={[styles.exhibit, { aspectRatio: item.width / item.height }]}
    >
      <Photo item={item} size="preview" cachePolicy="memory" />
      {item.type === "video" && <PhotoTag icon={Play} label="Play" />}
    </Tap>
  );
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { space } = useMember();
  const { id, kind, reason, author, text, media, createdAt } = report;
  // By id, since the list reuses this card for other reports.
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const isFolded = text.length > FOLDED_LENGTH && unfoldedId !== id;

  return (
    <View role="article" style={styles.card}>
      <RowGroup>
        <Row
          icon={REASONS[reason].icon}
          title={REASONS[reason].label}
          detail={`A ${nounFor(kind)}`}
          value={timeAgo(createdAt)}
        />
        <View style={styles.content}>
          <MemberLink member={author} onPress={() => router.push(`/members/${author.id}`)} />
          {kind === "member" && !!author.avatarUrl && <Avatar member={author} size={160} />}
          {media.length > 0 && (
            <SidewaysList
              data={media}
              renderItem={({ item, index }) => <Exhibit item={item} number={index + 1} />}
            />
          )}
          {!!text && <Text selectable>{isFolded ? `${text.slice(0, FOLDED_LENGTH)}…` : text}</Text>}
          {isFolded && <Button label="Show all" look="link" onPress={() => setUnfoldedId(id)} />}
          <View style={styles.verdicts}>
            <Chip onCard label="Dismiss" onPress={() => decide(space, report, "dismiss")} />
            <Chip onCard label="Remove" onPress={() => decide(space, report, "remove")} />
            <Chip onCard label="Suspend" onPress={() => decide(space, report, "suspend")} />
          </View>
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingTop: 12 },
  content: { gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
  exhibit: {
    alignItems: "center",
    justifyContent: "center",
    height: 170,
    marginRight: 6,
    borderRadius: CONTROL_RADIUS,
    overflow: "hidden",
  },
  verdicts: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
