import type { LucideIcon } from "lucide-react-native";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { Photo } from "@/components/Photo";
import { PhotoTag } from "@/components/PhotoTag";
import { Scrim } from "@/components/Scrim";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { themed } from "@/lib/theme";
import { describePost } from "../lib/shape";
import { openPost } from "../usecases/post-actions";

const STATUS_NOTES = { published: undefined, uploading: "Processing", failed: "Failed" };

function badgeOf({ visibility, media }: Post): LucideIcon | undefined {
  if (visibility === "private") return Lock;
  if (media.length > 1) return Copy;
  return media[0]?.type === "video" ? Play : undefined;
}

interface Props {
  post: Post;
  side: number;
  /** The mosaic's big tile, which needs the sharper copy. */
  large?: boolean;
  note?: string;
}

export function PostTile({ post, side, large, note }: Props): ReactNode {
  const styles = useStyles();
  const [cover] = post.media;
  const badge = badgeOf(post);
  const words = STATUS_NOTES[post.status] ?? note;
  const label = [describePost(post), post.visibility === "private" && "private", words]
    .filter(Boolean)
    .join(", ");
  return (
    <Tap
      aria-label={label}
      onPress={() => openPost(post.id)}
      style={[styles.tile, { width: side, height: side }]}
    >
      {cover && <Photo item={cover} size={large ? "preview" : "thumbnail"} />}
      {badge && <PhotoTag icon={badge} style={styles.badge} />}
      {!!words && (
        <Scrim style={styles.scrim}>
          <Text variant="tiny" tone="white" numberOfLines={1}>
            {words}
          </Text>
        </Scrim>
      )}
    </Tap>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tile: { backgroundColor: colors.card },
    badge: { position: "absolute", top: 6, right: 6 },
    scrim: { padding: 8, paddingTop: 26 },
  }),
);
