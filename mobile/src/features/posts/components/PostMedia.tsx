import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { MediaItem } from "@wayflag/contract/media";
import type { Post } from "@wayflag/contract/posts";
import { viewer } from "@/canvas";
import { Photo } from "@/components/Photo";
import { useColumnWidth } from "@/lib/layout";
import { useOnDemand } from "@/lib/on-demand";
import { themed } from "@/lib/theme";
import { frameShape } from "../lib/shape";
import { LikeSurface } from "./LikeSurface";
import { PostVideo } from "./PostVideo";

/** The carousel of Post detail. Every item shows whole. */
export function PostMedia({ post: { id, media, failureReason } }: { post: Post }): ReactNode {
  const styles = useStyles();
  const Viewer = useOnDemand(viewer).module;
  const width = useColumnWidth();
  const tallest = useWindowDimensions().height * 0.62;
  const size = { width, height: Math.min(width / Math.min(...media.map(frameShape)), tallest) };
  const [viewing, setViewing] = useState<number | null>(null);
  const photos = media.filter(({ type }) => type === "photo");

  function renderItem(item: MediaItem, index: number, inView = false): ReactElement {
    if (item.type === "video")
      return <PostVideo item={item} inView={inView} failureReason={failureReason} />;
    return (
      <LikeSurface
        postId={id}
        label={`View photo ${index + 1} full screen`}
        onTap={() => setViewing(photos.indexOf(item))}
        reachable={inView}
        style={styles.page}
      >
        <Photo item={item} size="preview" contentFit="contain" />
      </LikeSurface>
    );
  }

  if (!Viewer) return <View style={size}>{media[0] && renderItem(media[0], 0)}</View>;
  return (
    <>
      <Viewer.MediaPager
        key={media.map((item) => item.id).join()}
        items={media}
        size={size}
        renderItem={renderItem}
      />
      {viewing !== null && (
        <Viewer.FullScreenViewer
          photos={photos}
          startAt={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: colors.card } }),
);
