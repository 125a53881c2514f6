import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getOwnItem, type MediaItem } from "@wayflag/contract/media";
import { useOnline } from "@/lib/connection";
import { currentApi } from "@/lib/space/current-space";

interface Props extends Pick<ImageProps, "style" | "contentFit" | "cachePolicy"> {
  item: MediaItem;
  /** 360 px for grids, 1080 px for the feed, or the whole photo. A video shows its poster. */
  size: "thumbnail" | "preview" | "full";
  /** Leave it out where the control around the photo has a label. */
  label?: string;
}

/** A served photo, blurred in from its thumbhash. It fills its parent unless `style` sizes it. */
export function Photo({
  item: given,
  size,
  label = "",
  contentFit = "cover",
  style = StyleSheet.absoluteFill,
  cachePolicy,
}: Props): ReactNode {
  const online = useOnline();
  const [failedUri, setFailedUri] = useState<string>();
  const [renewal, setRenewal] = useState<{ replaces: string; item: MediaItem }>();
  const item = renewal?.replaces === given.url ? renewal.item : given;
  const uri = {
    thumbnail: item.thumbnailUrl,
    preview: item.previewUrl,
    full: item.type === "photo" ? item.url : item.previewUrl,
  }[size];
  // Without a source the blur stays, and getting it back makes the image load again.
  const waitsForConnection = failedUri === uri && !online;
  const waitsForPoster = item.type === "video" && item.durationMs === null;

  function noteFailure(): void {
    setFailedUri(uri);
    // A draft or the cache can outlast the URLs of the member's own item. Only those have a time.
    if (!item.takenAt || !online || failedUri === uri) return;
    currentApi()
      .call(getOwnItem, { id: item.id })
      .then(
        (renewed) => setRenewal({ replaces: given.url, item: renewed }),
        () => undefined,
      );
  }

  return (
    <Image
      // A private file's URL changes every half hour; its picture doesn't.
      source={waitsForConnection || waitsForPoster ? null : { uri, cacheKey: `${item.id}.${size}` }}
      placeholder={item.thumbhash ? { thumbhash: item.thumbhash } : null}
      cachePolicy={cachePolicy}
      recyclingKey={item.id}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      draggable={false}
      transition={120}
      accessibilityLabel={label}
      accessible={label !== ""}
      onError={noteFailure}
      style={style}
    />
  );
}
