import { useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";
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

/** In points a second. */
const FLICK_SPEED = 300;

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

  const configureSwipe = useCallback(
    (gesture: CarouselPanGesture) => {
      // Up and down are left to the page that the carousel stands in.
      gesture.activeOffsetX([-10, 10]);
      gesture.config.touchAction = "pan-y";
      const turn = (isOnwards: boolean): void =>
        isOnwards ? carousel.current?.next() : carousel.current?.prev();
      // The carousel settles on the nearest item. A flick away from that one goes to the next.
      gesture.onEnd(({ translationX, velocityX }) => {
        "worklet";
        const isPastHalf = Math.abs(translationX) >= size.width / 2;
        const isReversed = velocityX * translationX < 0;
        if (Math.abs(velocityX) > FLICK_SPEED && isPastHalf === isReversed)
          scheduleOnRN(turn, velocityX < 0);
      });
    },
    [size.width],
  );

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
        // "page" takes back a long drag that ends at rest, and with momentum a flick skips items.
        snapMode="nearest"
        snapMomentum={0}
        renderWindowSize={3}
        scrollEnabled={swipeable && items.length > 1}
        onConfigurePanGesture={configureSwipe}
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
