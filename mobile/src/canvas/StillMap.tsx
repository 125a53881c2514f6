import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Position } from "@wayflag/contract/geo";
import { CARD_RADIUS } from "@/constants/theme";
import { themed, useScheme } from "@/lib/theme";
import { mapRenderer } from "./map";
import { planStill, type StillPlan } from "./map/still-plan";
import { StopsDrawing } from "./map/StopsDrawing";
import { useSize } from "./map/use-size";

/** An image, not a live canvas: a browser allows only sixteen of those, and screens stack up. */
function Ground({ plan }: { plan: StillPlan }): ReactNode {
  const scheme = useScheme();
  const { data: ground } = useQuery({
    queryKey: ["still-map", plan, scheme],
    async queryFn() {
      const { skia, materials } = await mapRenderer.load();
      return skia.drawStillGround(materials, plan, scheme, Math.max(2, PixelRatio.get()));
    },
    // One that was drawn from coarser tiles is drawn again when the connection returns.
    staleTime: ({ state }) => (state.data?.isCoarse ? 0 : Infinity),
    networkMode: "always",
    refetchOnReconnect: true,
    gcTime: 60_000,
    meta: { fleeting: true },
  });
  return (
    ground && (
      <Image
        accessibilityLabel=""
        source={{ uri: ground.uri }}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

interface Props {
  stops: Position[];
  /** Numbers the stops and joins them with a line. Otherwise each is a flag. */
  route?: boolean;
  label: string;
  /** It is a card 190 high unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** A small map that frames its stops and takes no gestures. */
export function StillMap({ stops, route = false, label, style }: Props): ReactNode {
  const styles = useStyles();
  const [size, measure] = useSize();
  const plan = size && stops.length > 0 && planStill(stops, route, size);
  return (
    <View accessible role="img" aria-label={label} style={[styles.card, style]}>
      <View onLayout={measure} style={StyleSheet.absoluteFill}>
        {plan && <Ground plan={plan} />}
        {plan && <StopsDrawing plan={plan} />}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      height: 190,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.land,
      overflow: "hidden",
    },
  }),
);
