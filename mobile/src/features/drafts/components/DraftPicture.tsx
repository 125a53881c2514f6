import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Photo } from "@/components/Photo";
import { useFileUri } from "../hooks/use-file-uri";
import type { DraftItem } from "../lib/draft";

/** Fills its parent with the item's picture. */
export function DraftPicture({ item }: { item: DraftItem }): ReactNode {
  const uri = useFileUri(item.type === "posted" ? null : item.previewKey);
  if (item.type === "posted") return <Photo item={item.media} size="thumbnail" />;
  return (
    <Image
      source={uri}
      recyclingKey={item.id}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
