import { FlashList } from "@shopify/flash-list";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Block, PhotoBlock, Travelogue } from "@wayflag/contract/travelogues";
import { viewer } from "@/canvas";
import { Glyph } from "@/components/Glyph";
import { ListCell } from "@/components/ListCell";
import { Photo } from "@/components/Photo";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { useOnDemand } from "@/lib/on-demand";
import { dayHeading, intoChapters } from "../../lib/days";
import { ChapterHeading } from "../ChapterHeading";
import { RouteMap } from "../RouteMap";
import { Cover, useCoverHeight } from "./Cover";

/** A photo taller than this is shown whole inside a frame of this shape. */
const TALLEST = 1 / 2;
/** With less of the cover left than this, its title runs under the buttons. */
const LEAST_COVER = 120;

type ReaderRow = Block | { kind: "day"; heading: string; photos: PhotoBlock[] };

const photosIn = (blocks: Block[]): PhotoBlock[] =>
  blocks.filter((block) => block.kind === "photo");

function rowsOf({ blocks, startDate }: Travelogue): ReaderRow[] {
  return intoChapters(blocks, (block) => (block.kind === "photo" ? block.day : undefined)).flatMap(
    (chapter): ReaderRow[] =>
      chapter.day && startDate
        ? [
            {
              kind: "day",
              heading: dayHeading(chapter.day, startDate),
              photos: photosIn(chapter.blocks),
            },
            ...chapter.blocks,
          ]
        : chapter.blocks,
  );
}

/** A day that was spent in one place has that place as its heading. */
function isNamedByHeading({ day, place }: PhotoBlock, photos: PhotoBlock[]): boolean {
  return (
    !place?.town && photos.every((other) => other.day !== day || other.place?.id === place?.id)
  );
}

interface Props {
  travelogue: Travelogue;
  /** Stands between the cover and the route. */
  children: ReactNode;
  footer?: ReactNode;
  onCoverShownChange?: (shown: boolean) => void;
}

export function Reader({ travelogue, children, footer, onCoverShownChange }: Props): ReactNode {
  const Viewer = useOnDemand(viewer).module;
  const [viewing, setViewing] = useState<number | null>(null);
  const rows = useMemo(() => rowsOf(travelogue), [travelogue]);
  const photos = photosIn(travelogue.blocks);
  const coverEnd = useCoverHeight() - LEAST_COVER;

  function renderPhoto(photo: PhotoBlock): ReactElement {
    const { media, place } = photo;
    const index = photos.indexOf(photo);
    return (
      <View style={styles.block}>
        <Tap
          aria-label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => setViewing(index)}
          style={[styles.photo, { aspectRatio: Math.max(TALLEST, media.width / media.height) }]}
        >
          <Photo item={media} size="preview" contentFit="contain" />
        </Tap>
        {place && travelogue.placeCount > 1 && !isNamedByHeading(photo, photos) && (
          <View style={styles.place}>
            <Glyph icon={MapPin} size={14} tone="quiet" />
            <Text variant="small" tone="quiet">
              {place.name}
            </Text>
          </View>
        )}
      </View>
    );
  }

  function renderRow(row: ReaderRow): ReactElement {
    if (row.kind === "photo") return renderPhoto(row);
    if (row.kind === "text")
      return (
        <Text selectable variant="reading" style={styles.block}>
          {row.text}
        </Text>
      );
    return (
      <View style={styles.day}>
        <ChapterHeading day={row.heading} places={row.photos.map(({ place }) => place)} />
      </View>
    );
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderRow(item)}
        drawDistance={1200}
        onScroll={({ nativeEvent }) => onCoverShownChange?.(nativeEvent.contentOffset.y < coverEnd)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <Cover travelogue={travelogue} />
            <View style={styles.opening}>
              {children}
              <RouteMap route={travelogue.route} />
            </View>
          </>
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
      {Viewer && viewing !== null && (
        <Viewer.FullScreenViewer
          photos={photos.map(({ media }) => media)}
          startAt={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opening: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 14 },
  day: { paddingHorizontal: GUTTER, paddingTop: 24 },
  block: { paddingHorizontal: GUTTER, paddingTop: 10 },
  photo: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  place: { flexDirection: "row", alignItems: "center", gap: 4, paddingTop: 6, paddingBottom: 2 },
  footer: { alignItems: "center", gap: 6, padding: 28 },
});
