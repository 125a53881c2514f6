import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import type { MediaItem, Size } from "@wayflag/contract/media";
import { IconButton } from "@/components/IconButton";
import { PhotoTag } from "@/components/PhotoTag";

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

  return (
    <GestureHandlerRootView style={size}>
      <Carousel
        ref={carousel}
        data={items}
        keyExtractor={(item) => item.id}
        defaultIndex={startAt}
        loop={false}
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
        <IconButton
          icon={ChevronLeft}
          label="Previous item"
          onPhoto
          onPress={() => carousel.current?.prev()}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {hasArrows && current < items.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label="Next item"
          onPhoto
          onPress={() => carousel.current?.next()}
          style={[styles.arrow, styles.next]}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  count: { position: "absolute", top: 16, right: 12 },
  arrow: { position: "absolute", top: "50%", marginTop: -22 },
  previous: { left: 8 },
  next: { right: 8 },
});
