import { Image, type ImageProps } from "expo-image";
import Film from "lucide-react-native/icons/film";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Photo } from "@/components/Photo";
import { useFileUri } from "../hooks/use-file-uri";
import type { DevicePhoto, DeviceVideo, DraftItem } from "../lib/draft";
import { useFilteredUri, useStills } from "../queries";

const FILTERED_SIDE = 320;

function Filling(props: Pick<ImageProps, "source" | "recyclingKey">): ReactNode {
  return <Image accessibilityLabel="" style={StyleSheet.absoluteFill} {...props} />;
}

function PhotoPicture({ photo }: { photo: DevicePhoto }): ReactNode {
  const plain = useFileUri(photo.previewKey);
  return <Filling source={useFilteredUri(photo, FILTERED_SIDE) ?? plain} recyclingKey={photo.id} />;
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
