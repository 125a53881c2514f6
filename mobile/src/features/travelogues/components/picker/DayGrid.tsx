import { FlashList } from "@shopify/flash-list";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { localDay } from "@wayflag/contract/capture-time";
import { Button } from "@/components/Button";
import { ListCell } from "@/components/ListCell";
import { Notice } from "@/components/Notice";
import { PhotoTag } from "@/components/PhotoTag";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TickMark } from "@/components/TickMark";
import { GRID_GAP, GUTTER } from "@/constants/theme";
import { inThrees, useTileSide } from "@/lib/layout";
import { themed } from "@/lib/theme";
import type { Candidate } from "../../lib/candidates";
import { dayHeading, daySpan, intoChapters } from "../../lib/days";
import { CandidatePicture } from "./CandidatePicture";

/** A day's heading with all of its photos, or a row of up to three of them. */
interface GridRow {
  id: string;
  heading?: string;
  items: Candidate[];
}

function rowsOf(photos: Candidate[]): GridRow[] {
  const dayOf = ({ takenAt }: Candidate): string => localDay(takenAt);
  const [firstDay] = daySpan(photos.map(dayOf));
  return intoChapters(photos, dayOf).flatMap(({ day = firstDay, blocks }, index) => [
    { id: `day ${index}`, heading: dayHeading(day, firstDay), items: blocks },
    ...inThrees(blocks),
  ]);
}

interface Props {
  photos: Candidate[];
  ticked: ReadonlySet<string>;
  onTick: (photos: Candidate[], ticked: boolean) => void;
}

export function DayGrid({ photos, ticked, onTick }: Props): ReactNode {
  const styles = useStyles();
  const side = useTileSide();
  const rows = useMemo(() => rowsOf(photos), [photos]);

  function renderPhoto(photo: Candidate, column: number): ReactElement {
    const isTicked = ticked.has(photo.id);
    const isPrivate = photo.from === "post" && photo.posted.visibility === "private";
    const label = `Photo at ${photo.takenAt.slice(11, 16)}${isPrivate ? ", from a private post" : ""}`;
    return (
      <Tap
        key={column}
        role="checkbox"
        aria-checked={isTicked}
        aria-label={label}
        onPress={() => onTick([photo], !isTicked)}
        style={[styles.tile, { width: side, height: side }]}
      >
        <CandidatePicture photo={photo} />
        <TickMark ticked={isTicked} />
        {isPrivate && <PhotoTag icon={Lock} style={styles.lock} />}
      </Tap>
    );
  }

  function renderRow({ heading, items }: GridRow): ReactElement {
    if (!heading) return <View style={styles.row}>{items.map(renderPhoto)}</View>;
    const allTicked = items.every(({ id }) => ticked.has(id));
    return (
      <View style={styles.day}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
          {heading}
        </Text>
        <Button
          label={allTicked ? "Clear day" : "Select day"}
          look="link"
          onPress={() => onTick(items, !allTicked)}
        />
      </View>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ heading }) => (heading ? "day" : "photos")}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        <Notice
          icon={ImageOff}
          title="No photos from those days"
          message="Go back and choose other dates, or more photos."
        />
      }
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    day: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER, paddingRight: 6 },
    heading: { flex: 1 },
    row: { flexDirection: "row", gap: GRID_GAP, paddingBottom: GRID_GAP },
    tile: { backgroundColor: colors.hairline },
    lock: { position: "absolute", left: 6, bottom: 6 },
  }),
);
