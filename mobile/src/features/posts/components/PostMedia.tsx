import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Photo } from "@/components/Photo";
import { useColumnWidth } from "@/lib/layout";
import { themed } from "@/lib/theme";
import { frameShape } from "../lib/shape";
import { FullScreenViewer } from "./FullScreenViewer";
import { LikeSurface } from "./LikeSurface";
import { MediaPager } from "./MediaPager";

/** The carousel of Post detail. Every item shows whole. */
export function PostMedia({ post: { id, media } }: { post: Post }): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth();
  const height = Math.min(
    width / Math.min(...media.map(frameShape)),
    useWindowDimensions().height * 0.62,
  );
  const [viewing, setViewing] = useState<number | null>(null);
  const photos = media.filter(({ type }) => type === "photo");

  return (
    <>
      <MediaPager
        key={media.map((item) => item.id).join()}
        items={media}
        size={{ width, height }}
        renderItem={(item, index) => (
          <LikeSurface
            postId={id}
            label={`View photo ${index + 1} full screen`}
            onTap={() => setViewing(photos.indexOf(item))}
            style={styles.page}
          >
            <Photo item={item} size="preview" contentFit="contain" />
          </LikeSurface>
        )}
      />
      {viewing !== null && (
        <FullScreenViewer photos={photos} startAt={viewing} onClose={() => setViewing(null)} />
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: colors.card } }),
);
