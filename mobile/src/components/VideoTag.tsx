import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { PHOTO_SHADE, PILL_RADIUS } from "@/constants/theme";
import { formatLength } from "@/lib/wording";
import { Glyph } from "./Glyph";
import { PhotoTag } from "./PhotoTag";

/** A video's length, in the corner of its poster that `style` names. */
export function VideoTag({
  lengthMs,
  style,
}: {
  lengthMs: number | null;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  if (lengthMs === null) return null;
  return <PhotoTag icon={Play} label={formatLength(lengthMs)} style={[styles.tag, style]} />;
}

/** The mark in the middle of a video that a tap will play. */
export function PlayMark(): ReactNode {
  return (
    <View style={styles.middle}>
      <View style={styles.disc}>
        <Glyph icon={Play} size={28} tone="white" filled />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { position: "absolute" },
  middle: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  disc: { padding: 18, borderRadius: PILL_RADIUS, backgroundColor: PHOTO_SHADE },
});
