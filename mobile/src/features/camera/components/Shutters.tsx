import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Hold } from "@/components/Hold";
import { Tap } from "@/components/Tap";
import { PILL_RADIUS, SCHEMES } from "@/constants/theme";

interface PhotoProps {
  disabled: boolean;
  counting: boolean;
  onPress: () => void;
}

export function PhotoShutter({ counting, ...tap }: PhotoProps): ReactNode {
  return (
    <Tap aria-label={counting ? "Cancel timer" : "Take photo"} style={styles.ring} {...tap}>
      <View style={styles.core}>{counting && <Glyph icon={X} size={28} tone="page" />}</View>
    </Tap>
  );
}

interface VideoProps {
  disabled: boolean;
  /** It still answers then, to say why it won't record. */
  full: boolean;
  recording: boolean;
  onHeldChange: (held: boolean) => void;
}

export function VideoShutter({ full, recording, ...hold }: VideoProps): ReactNode {
  return (
    <Hold
      aria-label="Hold to record"
      held={recording}
      style={[styles.ring, (full || hold.disabled) && styles.dimmed]}
      {...hold}
    >
      <View style={[styles.core, styles.red, recording && styles.recording]} />
    </Hold>
  );
}

const { white, accentFill } = SCHEMES.black;

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    padding: 4,
    borderRadius: PILL_RADIUS,
    borderWidth: 4,
    borderColor: white,
  },
  core: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
    backgroundColor: white,
  },
  red: { backgroundColor: accentFill },
  recording: { margin: 14, borderRadius: 8 },
  dimmed: { opacity: 0.45 },
});
