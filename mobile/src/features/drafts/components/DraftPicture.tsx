import { Image, type ImageProps } from "expo-image";
import Film from "lucide-react-native/icons/film";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Photo } from "@/components/Photo";
import { FilteredPicture } from "../device/FilteredPicture";
import { useFileUri } from "../hooks/use-file-uri";
import type { DevicePhoto, DeviceVideo, DraftItem } from "../lib/draft";
import { filterOf } from "../lib/filters";
import { useStills } from "../queries";

const FILTERED_SIDE = 320;

function Filling(props: Pick<ImageProps, "source" | "recyclingKey">): ReactNode {
  return <Image accessibilityLabel="" style={StyleSheet.absoluteFill} {...props} />;
}

function PhotoPicture({ photo }: { photo: DevicePhoto }): ReactNode {
  const uri = useFileUri(photo.previewKey);
  return (
    <>
      <Filling source={uri} recyclingKey={photo.id} />
      {uri && photo.filterId && (
        <FilteredPicture
          key={uri}
          uri={uri}
          filter={filterOf(photo.filterId)}
          fit="cover"
          side={FILTERED_SIDE}
        />
      )}
    </>
  );
}

function VideoPicture({ video }: { video: DeviceVideo }): ReactNode {
  const [poster] = useStills(video.segments, [video.trim.startMs]) ?? [];
  if (poster) return <Filling source={poster} recyclingKey={video.id} />;
  return (
    <View style={styles.blank}>
      <Glyph icon={Film} tone="quiet" />
    </View>
  );
}

/** Fills its parent with the item's picture, as it will be posted. */
export function DraftPicture({ item }: { item: DraftItem }): ReactNode {
  if (item.type === "posted") return <Photo item={item.media} size="thumbnail" />;
  return item.type === "photo" ? <PhotoPicture photo={item} /> : <VideoPicture video={item} />;
}

const styles = StyleSheet.create({
  blank: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
