import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { Hold } from "@/components/Hold";
import { PhotoTag } from "@/components/PhotoTag";
import { SidewaysList } from "@/components/SidewaysList";
import { Text } from "@/components/Text";
import { GUTTER, TOUCH_TARGET } from "@/constants/theme";
import { FilteredPicture } from "@/features/drafts/device/FilteredPicture";
import { useFileUri } from "@/features/drafts/hooks/use-file-uri";
import type { DevicePhoto } from "@/features/drafts/lib/draft";
import { filterOf, FILTERS } from "@/features/drafts/lib/filters";
import { PREVIEW_SIDE } from "@/features/drafts/usecases/store-photo";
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
  const uri = useFileUri(photo.previewKey);
  return (
    <SidewaysList
      role="radiogroup"
      aria-label="Filters"
      data={FILTERS}
      keyExtractor={({ name }) => name}
      initialNumToRender={FILTERS.length}
      renderItem={({ item: filter }) => (
        <Swatch
          label={filter.name}
          captioned
          side={SWATCH_SIDE}
          selected={filter.id === photo.filterId}
          onPress={() => onFilter(filter.id)}
        >
          {uri && <FilteredPicture uri={uri} filter={filter} fit="cover" side={SWATCH_PIXELS} />}
        </Swatch>
      )}
      style={styles.strip}
      contentContainerStyle={SWATCH_ROW}
    />
  );
}

export function PhotoEditor({ photo, photos, onFilter, onApplyToAll }: Props): ReactNode {
  const original = useFileUri(photo.previewKey);
  const filter = filterOf(photo.filterId);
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
        {original && filter.id && (
          <View style={[styles.layer, comparing && styles.lifted]}>
            <FilteredPicture
              uri={original}
              filter={filter}
              fit="contain"
              side={PREVIEW_SIDE}
              label={`With the ${filter.name} filter`}
            />
          </View>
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
      <FilterStrip photo={photo} onFilter={onFilter} />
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
