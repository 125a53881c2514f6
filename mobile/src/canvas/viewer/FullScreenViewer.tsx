import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MediaItem } from "@wayflag/contract/media";
import { Blackout } from "@/components/Blackout";
import { IconButton } from "@/components/IconButton";
import { Overlay } from "@/components/Overlay";
import { SCHEMES } from "@/constants/theme";
import { MediaPager } from "./MediaPager";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface Props {
  photos: MediaItem[];
  startAt: number;
  onClose: () => void;
}

export function FullScreenViewer({ photos, startAt, onClose }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const frame = { width, height: height - top - bottom };

  return (
    <Overlay label="Full-screen photo" onClose={onClose}>
      <Blackout>
        <View style={[styles.viewer, { paddingTop: top }]}>
          <MediaPager
            items={photos}
            size={frame}
            startAt={startAt}
            swipeable={!zoomed}
            renderItem={(item, index) => (
              <ZoomablePhoto
                item={item}
                label={`Photo ${index + 1} of ${photos.length}`}
                frame={frame}
                zoomed={zoomed}
                onZoomedChange={setZoomed}
              />
            )}
          />
          <IconButton
            icon={X}
            label="Close"
            onPhoto
            onPress={onClose}
            style={[styles.close, { top: top + 8 }]}
          />
        </View>
      </Blackout>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: SCHEMES.black.page },
  close: { position: "absolute", left: 8 },
});
