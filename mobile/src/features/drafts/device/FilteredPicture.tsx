import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { canvas } from "@/canvas";
import { FROM_STORED_FILE } from "../queries";
import type { FilteredPictureProps } from "./types";

/** Fills its parent. While Skia draws a new filter, the last one stays. */
export function FilteredPicture({
  uri,
  filter,
  fit,
  side,
  label = "",
}: FilteredPictureProps): ReactNode {
  const { data: filtered } = useQuery({
    ...FROM_STORED_FILE,
    queryKey: ["filtered", uri, filter.id, side],
    queryFn: async () => (await canvas.load()).previewFilter(uri, filter.matrix, side),
    placeholderData: keepPreviousData,
  });
  if (!filtered) return null;
  return (
    <Image
      source={filtered}
      contentFit={fit}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
