import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { canvas } from "@/canvas";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Hold } from "@/components/Hold";
import { PhotoTag } from "@/components/PhotoTag";
import { SidewaysList } from "@/components/SidewaysList";
import { Text } from "@/components/Text";
import { GUTTER, TOUCH_TARGET } from "@/constants/theme";
import { useFileUri } from "@/features/drafts/hooks/use-file-uri";
import type { DevicePhoto } from "@/features/drafts/lib/draft";
import { filterOf, FILTERS } from "@/features/drafts/lib/filters";
import { useFilteredUri, useFilterPreviews } from "@/features/drafts/queries";
import { PREVIEW_SIDE } from "@/features/drafts/usecases/store-photo";
import { useOnDemand } from "@/lib/on-demand";
import { Swatch, SWATCH_ROW } from "./Swatch";

const SWATCH_SIDE = 68;
const SWATCH_PIXELS = 160;

interface Props {
  photo: DevicePhoto;
  /** All of the draft's, this one among them. */
  photos: DevicePhoto[];
  onFilter: (filterId: string | null) => void;
  onApplyToAll: () => void;
}

function FilterStrip({ photo, onFilter }: Pick<Props, "photo" | "onFilter">): ReactNode {
  const previews = useFilterPreviews(photo, FILTERS, SWATCH_PIXELS);
  return (
    <SidewaysList
      role="radiogroup"
      aria-label="Filters"
      data={FILTERS}
      keyExtractor={({ name }) => name}
      initialNumToRender={FILTERS.length}
      renderItem={({ item: { id, name }, index }) => (
        <Swatch
          label={name}
          captioned
          side={SWATCH_SIDE}
          selected={id === photo.filterId}
          onPress={() => onFilter(id)}
        >
          <Image source={previews?.[index]} accessibilityLabel="" style={styles.layer} />
        </Swatch>
      )}
      style={styles.strip}
      contentContainerStyle={SWATCH_ROW}
    />
  );
}

export function PhotoEditor({ photo, photos, onFilter, onApplyToAll }: Props): ReactNode {
  const skia = useOnDemand(canvas);
  const original = useFileUri(photo.previewKey);
  const filtered = useFilteredUri(photo, PREVIEW_SIDE);
  const [comparing, setComparing] = useState(false);
  const allAlike = photos.every(({ filterId }) => filterId === photo.filterId);

  return (
    <>
      <Hold
        aria-label="Hold to see the original"
        held={comparing}
        onHeldChange={setComparing}
        style={styles.preview}
      >
        <Image source={original} contentFit="contain" accessibilityLabel="" style={styles.layer} />
        {filtered && (
          <Image
            source={filtered}
            contentFit="contain"
            accessibilityLabel={`With the ${filterOf(photo.filterId).name} filter`}
            style={[styles.layer, comparing && styles.lifted]}
          />
        )}
        {comparing && <PhotoTag label="Before" style={styles.before} />}
      </Hold>
      <View style={styles.tools}>
        <Text variant="small" tone="quiet" style={styles.hint}>
          {photo.filterId ? "Hold the photo to see the original" : "Tap a filter to try it"}
        </Text>
        {!allAlike && <Chip label="Apply to all" onPress={onApplyToAll} />}
        {allAlike && photos.length > 1 && photo.filterId !== null && (
          <PhotoTag icon={Check} label="On all photos" />
        )}
      </View>
      {skia.failed ? (
        <Button label="Filters didn't load. Try again" look="link" onPress={skia.retry} />
      ) : (
        <FilterStrip photo={photo} onFilter={onFilter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  lifted: { opacity: 0 },
  before: { alignSelf: "center", marginTop: 8 },
  tools: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    marginVertical: 6,
    paddingHorizontal: GUTTER,
  },
  hint: { flex: 1 },
  strip: { marginBottom: GUTTER },
});
