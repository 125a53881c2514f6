import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import type { MediaItem, Size } from "@wayflag/contract/media";
import { PhotoTag } from "@/components/PhotoTag";
import { SideArrow } from "@/components/SideArrow";
import { useKeys } from "@/lib/use-keys";

interface Props {
  items: MediaItem[];
  size: Size;
  startAt?: number;
  swipeable?: boolean;
  renderItem: (item: MediaItem, index: number, inView: boolean) => ReactElement;
}

/** Leaves up and down to the page that the carousel stands in. */
function swipeSidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = "pan-y";
}

export function MediaPager({
  items,
  size,
  startAt = 0,
  swipeable = true,
  renderItem,
}: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(startAt);
  // A mouse or a keyboard doesn't swipe.
  const hasArrows = Platform.OS === "web";
  const previous = (): void => carousel.current?.prev();
  const next = (): void => carousel.current?.next();

  return (
    <GestureHandlerRootView
      tabIndex={-1}
      {...useKeys({ ArrowLeft: previous, ArrowRight: next })}
      style={size}
    >
      <Carousel
        ref={carousel}
        data={items}
        keyExtractor={(item) => item.id}
        defaultIndex={startAt}
        loop={false}
        // In "page" mode a drag that stops before the finger lifts goes back, however far it went.
        snapMode="nearest"
        snapMomentum={0.2}
        renderWindowSize={3}
        scrollEnabled={swipeable && items.length > 1}
        onConfigurePanGesture={swipeSidewaysOnly}
        onSnapToItem={setCurrent}
        animation={{ type: "timing", duration: 240 }}
        renderItem={({ item, index }) => renderItem(item, index, index === current)}
        style={size}
      />
      {items.length > 1 && (
        <PhotoTag label={`${current + 1} / ${items.length}`} style={styles.count} />
      )}
      {hasArrows && current > 0 && (
        <SideArrow side="left" label="Previous item" onPress={previous} />
      )}
      {hasArrows && current < items.length - 1 && (
        <SideArrow side="right" label="Next item" onPress={next} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  count: { position: "absolute", top: 16, right: 12 },
});
