import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import type { Place } from "@wayflag/contract/places";
import type { Post } from "@wayflag/contract/posts";
import { Bone, Loading } from "@/components/Bone";
import { Photo } from "@/components/Photo";
import { Scrim } from "@/components/Scrim";
import { Text } from "@/components/Text";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { whereabouts } from "@/features/places/lib/describe";

const COVER_RATIO = 3 / 2;

/** The place's name, on the best-liked of its recent photos if it has any. */
export function PlaceCover({ place, posts }: { place: Place; posts: Post[] }): ReactNode {
  // Among equals the oldest wins, since the newest already leads the grid.
  const [favourite] = posts
    .slice(0, LIMITS.pageSize)
    .reverse()
    .sort((a, b) => b.likeCount - a.likeCount);
  const photo = favourite?.media[0];
  const where = whereabouts(place);
  const words = (
    <>
      <Text
        role="heading"
        variant="display"
        tone={photo ? "white" : "text"}
        maxFontSizeMultiplier={1.4}
      >
        {place.name}
      </Text>
      {!!where && (
        <Text variant="strong" tone={photo ? "white" : "quiet"} maxFontSizeMultiplier={1.4}>
          {where}
        </Text>
      )}
    </>
  );
  if (!photo) return <View style={styles.plain}>{words}</View>;
  return (
    <View style={styles.cover}>
      <Photo item={photo} size="preview" />
      <Scrim style={styles.scrim}>{words}</Scrim>
    </View>
  );
}

export function PlaceLoading(): ReactNode {
  return (
    <Loading>
      <Bone aspectRatio={COVER_RATIO} borderRadius={0} />
      <Bone height={150} margin={GUTTER} borderRadius={CARD_RADIUS} />
    </Loading>
  );
}

const styles = StyleSheet.create({
  plain: { gap: 2, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  cover: { aspectRatio: COVER_RATIO },
  scrim: { gap: 2, padding: GUTTER, paddingTop: 72 },
});
