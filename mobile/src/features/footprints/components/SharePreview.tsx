import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { Glyph } from "@/components/Glyph";
import { InlineError } from "@/components/InlineError";
import { Row, RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { useColumnWidth } from "@/lib/layout";
import { themed } from "@/lib/theme";
import { counted } from "@/lib/wording";
import { pictureSharing } from "../device/share-picture";
import { handOverPicture, type SharePicture } from "../usecases/share-map";

const SHAPE = 4 / 5;
/** The sheet's title, its choice and its button stay in view with the picture. */
const REST_OF_SHEET = 270;

interface Props {
  publicPicture: SharePicture;
  privatePosts: number;
  makeFullPicture: () => Promise<SharePicture>;
  onClose: () => void;
}

export function SharePreview({
  publicPicture,
  privatePosts,
  makeFullPicture,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const height = Math.min(
    Math.max(240, useWindowDimensions().height - REST_OF_SHEET),
    (useColumnWidth() - 2 * GUTTER) / SHAPE,
  );
  const full = useMutation({ mutationFn: makeFullPicture });
  const handing = useMutation({ mutationFn: handOverPicture });
  const picture = full.data ?? publicPicture;
  const withPrivate = full.isSuccess || full.isPending;
  const hasFailed = full.isError || handing.isError || handing.data === false;
  const action = pictureSharing.hasSheet()
    ? { label: "Share picture", icon: Share }
    : { label: "Download", icon: Download };

  return (
    <Sheet title="Share your map" onClose={onClose}>
      <Image
        source={{ uri: picture.uri }}
        accessible
        accessibilityLabel={picture.description}
        cachePolicy="none"
        style={[styles.picture, { width: height * SHAPE, height }]}
      />
      {privatePosts > 0 && (
        <RowGroup>
          <Row
            role="checkbox"
            aria-checked={withPrivate}
            icon={Lock}
            title="Include private posts"
            detail={`${counted(privatePosts, "post")} ${withPrivate ? "included" : "left out"}`}
            accessory={
              <Glyph
                icon={withPrivate ? SquareCheck : Square}
                tone={withPrivate ? "accent" : "quiet"}
              />
            }
            onPress={() => (withPrivate ? full.reset() : full.mutate())}
          />
        </RowGroup>
      )}
      {hasFailed && <InlineError message="That didn't work. Try again." />}
      <Button
        {...action}
        busy={full.isPending || handing.isPending}
        onPress={() => handing.mutate(picture)}
      />
    </Sheet>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    picture: {
      alignSelf: "center",
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
  }),
);
