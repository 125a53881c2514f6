import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { TOO_MANY_BLOCKS } from "@wayflag/contract/travelogues";
import { Button } from "@/components/Button";
import { ListCell } from "@/components/ListCell";
import { GUTTER } from "@/constants/theme";
import { askToConfirm } from "@/lib/ask";
import { newId } from "@/lib/ids";
import { useMember } from "@/lib/space/hooks";
import { showToast, toastFailure } from "@/lib/toast";
import { dayHeading, daySpan, intoChapters } from "../../lib/days";
import {
  dayOfBlock,
  photosOf,
  type DraftBlock,
  type DraftPhoto,
  type TravelogueDraft,
} from "../../lib/travelogue-draft";
import { changeTravelogueDraft, removeBlock } from "../../usecases/drafting";
import { ChapterHeading } from "../ChapterHeading";
import { AddTextButton, PhotoEditor, TextEditor } from "./BlockEditors";

type BuilderRow =
  | DraftBlock
  | { kind: "day"; id: string; heading: string; photos: DraftPhoto[] }
  | { kind: "gap"; id: string; beforeId?: string };

/** Before each photo and at the end there is a text, or a gap that offers one. */
function rowsOf(blocks: DraftBlock[]): BuilderRow[] {
  const [firstDay] = daySpan(blocks.flatMap((block) => dayOfBlock(block) ?? []));
  const rows: BuilderRow[] = [];
  for (const chapter of intoChapters(blocks, dayOfBlock)) {
    const photos = photosOf(chapter.blocks);
    if (chapter.day)
      rows.push({
        kind: "day",
        id: `day ${photos[0]?.id}`,
        heading: dayHeading(chapter.day, firstDay),
        photos,
      });
    for (const block of chapter.blocks) {
      if (block.kind === "photo" && rows.at(-1)?.kind !== "text")
        rows.push({ kind: "gap", id: `gap ${block.id}`, beforeId: block.id });
      rows.push(block);
    }
  }
  return rows.at(-1)?.kind === "text" ? rows : [...rows, { kind: "gap", id: "end" }];
}

interface Props {
  draft: TravelogueDraft;
  header: ReactElement;
  onRetag: (photos: DraftPhoto[]) => void;
}

export function BlockList({ draft, header, onRetag }: Props): ReactNode {
  const { space } = useMember();
  const [justAddedId, setJustAddedId] = useState<string>();
  const [focusedId, setFocusedId] = useState<string>();
  const list = useRef<FlashListRef<BuilderRow>>(null);
  const rows = rowsOf(draft.blocks);

  // iOS leaves a text of several lines where it is, even under the keyboard.
  const showFocused = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === focusedId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => showFocused());
    return () => subscription.remove();
  }, []);

  const changeBlocks = (change: (blocks: DraftBlock[]) => DraftBlock[]): void =>
    toastFailure(
      changeTravelogueDraft(space, draft.id, ({ blocks }) => ({ blocks: change(blocks) })),
    );

  function addText(beforeId: string | undefined): void {
    if (draft.blocks.length >= LIMITS.travelogueBlocks) return showToast(TOO_MANY_BLOCKS);
    const text: DraftBlock = { kind: "text", id: newId(), text: "" };
    setJustAddedId(text.id);
    changeBlocks((blocks) =>
      beforeId
        ? blocks.flatMap((block) => (block.id === beforeId ? [text, block] : block))
        : [...blocks, text],
    );
  }

  function remove(block: DraftBlock): void {
    const run = (): void => toastFailure(removeBlock(space, draft.id, block));
    if (block.kind === "text" && block.text.trim())
      askToConfirm({ title: "Remove this text?" }, { label: "Remove", run });
    else run();
  }

  function renderRow(row: BuilderRow): ReactElement {
    switch (row.kind) {
      case "day":
        return (
          <View style={styles.day}>
            <ChapterHeading day={row.heading} places={row.photos.map(({ place }) => place)} />
            <Button
              label="Tag day"
              aria-label={`Tag day with a place: ${row.heading}`}
              look="link"
              onPress={() => onRetag(row.photos)}
            />
          </View>
        );
      case "gap":
        return <AddTextButton onPress={() => addText(row.beforeId)} />;
      case "photo":
        return (
          <PhotoEditor photo={row} onRetag={() => onRetag([row])} onRemove={() => remove(row)} />
        );
      case "text":
        return (
          <TextEditor
            block={row}
            autoFocus={row.id === justAddedId}
            onFocus={() => {
              setJustAddedId(undefined);
              setFocusedId(row.id);
            }}
            onBlur={() => setFocusedId(undefined)}
            onChange={(text) =>
              changeBlocks((blocks) =>
                blocks.map((block) => (block.id === row.id ? { ...row, text } : block)),
              )
            }
            onRemove={() => remove(row)}
          />
        );
    }
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  day: { flexDirection: "row", alignItems: "center", marginTop: 22, marginRight: -10 },
});
