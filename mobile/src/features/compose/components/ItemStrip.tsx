import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Plus from "lucide-react-native/icons/plus";
import Scissors from "lucide-react-native/icons/scissors";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { Glyph } from "@/components/Glyph";
import { PhotoTag } from "@/components/PhotoTag";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { VideoTag } from "@/components/VideoTag";
import { CONTROL_RADIUS, GUTTER } from "@/constants/theme";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import { playLengthOf, type Draft, type DraftItem } from "@/features/drafts/lib/draft";
import { offerChoices } from "@/lib/ask";
import { useColumnWidth } from "@/lib/layout";
import { themed, useColors } from "@/lib/theme";

const GAP = 8;

interface Props {
  draft: Draft;
  importing: boolean;
  onAdd: () => void;
  onChange: (change: (items: DraftItem[]) => DraftItem[]) => void;
}

export function ItemStrip({ draft, importing, onAdd, onChange }: Props): ReactNode {
  const { items } = draft;
  const styles = useStyles();
  const colors = useColors();
  const room = useColumnWidth() - 2 * GUTTER + GAP;
  const width = Math.floor(room / Math.floor(room / 88)) - GAP;
  const size = { width, height: width * 1.24 };

  const without = (all: DraftItem[], item: DraftItem): DraftItem[] =>
    all.filter(({ id }) => id !== item.id);
  const remove = (item: DraftItem): void => onChange((all) => without(all, item));
  const move = (item: DraftItem, to: number): void =>
    onChange((all) => [...without(all, item).slice(0, to), item, ...without(all, item).slice(to)]);

  function offerOptions(item: DraftItem, index: number): void {
    const edit = (): void => router.push(`/drafts/${draft.id}/edit?item=${item.id}`);
    offerChoices({ title: `Item ${index + 1} of ${items.length}` }, [
      item.type === "photo" && { label: "Choose a filter", icon: WandSparkles, run: edit },
      item.type === "video" && { label: "Trim", icon: Scissors, run: edit },
      index > 1 && { label: "Make it the cover", icon: Star, run: () => move(item, 0) },
      index > 0 && { label: "Move earlier", icon: ArrowLeft, run: () => move(item, index - 1) },
      index < items.length - 1 && {
        label: "Move later",
        icon: ArrowRight,
        run: () => move(item, index + 1),
      },
      { label: "Remove", icon: Trash, destructive: true, run: () => remove(item) },
    ]);
  }

  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <View key={item.id} style={size}>
          <Tap
            aria-label={`Item ${index + 1} of ${items.length}`}
            onPress={() => offerOptions(item, index)}
            style={styles.item}
          >
            <DraftPicture item={item} />
            <VideoTag lengthMs={playLengthOf(item)} style={styles.length} />
          </Tap>
          <Tap
            aria-label={`Remove item ${index + 1}`}
            onPress={() => remove(item)}
            style={styles.remove}
          >
            <PhotoTag icon={X} />
          </Tap>
        </View>
      ))}
      {items.length < LIMITS.postItems && (
        <Tap
          aria-label={`Add more, ${items.length} of ${LIMITS.postItems}`}
          disabled={importing}
          onPress={onAdd}
          style={[styles.add, size]}
        >
          {importing ? (
            <ActivityIndicator aria-label="Adding" color={colors.text} />
          ) : (
            <Glyph icon={Plus} tone="quiet" />
          )}
          <Text variant="small" tone="quiet">{`${items.length} of ${LIMITS.postItems}`}</Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
    item: {
      flex: 1,
      borderRadius: CONTROL_RADIUS,
      overflow: "hidden",
      backgroundColor: colors.card,
    },
    length: { left: 4, bottom: 4 },
    remove: {
      position: "absolute",
      top: -4,
      right: -4,
      alignItems: "center",
      justifyContent: "center",
    },
    add: {
      alignItems: "center",
      justifyContent: "center",
      gap: 4,
      borderRadius: CONTROL_RADIUS,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.quiet,
    },
  }),
);
