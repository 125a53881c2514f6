import { router, useIsFocused } from "expo-router";
import List from "lucide-react-native/icons/list";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import { useMemo, useRef, type ReactNode, type RefObject } from "react";
import { ActivityIndicator, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Flag } from "@wayflag/contract/footprints";
import { mapRenderer } from "@/canvas/map";
import type { MapControls } from "@/canvas/map/types";
import { useSize } from "@/canvas/map/use-size";
import { CounterTiles } from "@/components/CounterTiles";
import { IconButton } from "@/components/IconButton";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PageTitle } from "@/components/PageTitle";
import { Text } from "@/components/Text";
import { CARD_RADIUS, GUTTER, TOUCH_TARGET } from "@/constants/theme";
import { sendDraft } from "@/features/drafts/errands";
import { NoAnswer } from "@/lib/api/failures";
import { useOnDemand } from "@/lib/on-demand";
import { useQueued } from "@/lib/space/hooks";
import { themed, useColors } from "@/lib/theme";
import { useKeys } from "@/lib/use-keys";
import { counted } from "@/lib/wording";
import { useFootprints } from "../queries";
import { openFlags } from "../usecases/open-flags";
import { NoFlagsYet } from "./NoFlagsYet";
import { ShareButton } from "./ShareButton";

const NO_FLAGS: Flag[] = [];
const KEY_STEP = 80;

function useMapKeys(map: RefObject<MapControls | null>): object {
  return useKeys({
    ArrowLeft: () => map.current?.panBy(-KEY_STEP, 0),
    ArrowRight: () => map.current?.panBy(KEY_STEP, 0),
    ArrowUp: () => map.current?.panBy(0, -KEY_STEP),
    ArrowDown: () => map.current?.panBy(0, KEY_STEP),
    "+": () => map.current?.zoomBy(1),
    "=": () => map.current?.zoomBy(1),
    "-": () => map.current?.zoomBy(-1),
  });
}

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const footprints = useFootprints();
  const { module: renderer, failed, retry } = useOnDemand(mapRenderer);
  const isChipShown = useQueued(sendDraft).length > 0;
  const [size, measure] = useSize();
  const map = useRef<MapControls>(null);
  const keys = useMapKeys(map);
  const margins = useMemo(() => ({ top: top + 140, right: 84, bottom: 110, left: 48 }), [top]);
  const flags = footprints.data?.flags ?? NO_FLAGS;

  const awaited = renderer
    ? !footprints.data && footprints
    : { error: failed ? new NoAnswer() : null, isFetching: false, refetch: retry };
  const loading = (
    <View role="progressbar" aria-label="Loading" style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.quiet} />
      <Text tone="quiet">Unfolding your map…</Text>
    </View>
  );

  return (
    <View onLayout={measure} style={styles.sea}>
      <PageTitle title="Your map" />
      {renderer && size && (
        <View
          accessible
          role="img"
          aria-label={`Map with ${counted(flags.length, "flag")}`}
          tabIndex={0}
          {...keys}
          style={StyleSheet.absoluteFill}
        >
          <renderer.skia.LiveMap
            ref={map}
            materials={renderer.materials}
            flags={flags}
            size={size}
            margins={margins}
            // A browser shrinks a covered screen to nothing, which Skia's canvas doesn't survive.
            drawing={isFocused || Platform.OS !== "web"}
            onOpen={openFlags}
          />
        </View>
      )}

      <View style={[styles.overlay, { paddingTop: top }]}>
        {footprints.data && <OfflineBanner />}
        <View style={styles.counters}>
          <CounterTiles counts={footprints.data} onMap />
        </View>
        <View style={[styles.foot, isChipShown && styles.aboveChip]}>
          {awaited || flags.length === 0 ? (
            <ScrollView style={[styles.card, styles.notice]}>
              {awaited ? <NotLoaded query={awaited} skeleton={loading} /> : <NoFlagsYet />}
            </ScrollView>
          ) : (
            <>
              <View style={styles.card}>
                <IconButton icon={Plus} label="Zoom in" onPress={() => map.current?.zoomBy(1)} />
                <IconButton icon={Minus} label="Zoom out" onPress={() => map.current?.zoomBy(-1)} />
                <IconButton
                  icon={Scan}
                  label="Show all flags"
                  onPress={() => map.current?.showAllFlags()}
                />
              </View>
              <View style={styles.actions}>
                <IconButton
                  icon={List}
                  label="Flags by country"
                  onPress={() => router.push("/flags")}
                  style={[styles.card, styles.list]}
                />
                <ShareButton flags={flags} />
              </View>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    sea: { flex: 1, backgroundColor: colors.water, overflow: "hidden" },
    overlay: { flex: 1, pointerEvents: "box-none" },
    counters: { paddingTop: 12, paddingHorizontal: GUTTER },
    foot: {
      flex: 1,
      alignItems: "flex-end",
      justifyContent: "flex-end",
      gap: 12,
      padding: GUTTER,
      pointerEvents: "box-none",
    },
    aboveChip: { paddingBottom: GUTTER + TOUCH_TARGET },
    card: {
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.page,
    },
    notice: { flexGrow: 0, alignSelf: "stretch" },
    loading: { flexDirection: "row", justifyContent: "center", gap: 10, padding: GUTTER },
    actions: {
      flexDirection: "row",
      alignSelf: "stretch",
      justifyContent: "space-between",
      pointerEvents: "box-none",
    },
    list: { width: 48 },
  }),
);
