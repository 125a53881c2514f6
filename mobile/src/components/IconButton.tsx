import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PHOTO_SHADE, PILL_RADIUS, type Tone } from "@/constants/theme";
import { Glyph } from "./Glyph";
import { Tap, type TapProps } from "./Tap";

interface Props extends Omit<TapProps, "children"> {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  /** White on a dark disc, to stand on a photo. */
  onPhoto?: boolean;
}

export function IconButton({ icon, label, tone, onPhoto, style, ...props }: Props): ReactNode {
  return (
    <Tap aria-label={label} style={[styles.button, onPhoto && styles.disc, style]} {...props}>
      <Glyph icon={icon} size={onPhoto ? 21 : 24} tone={tone ?? (onPhoto ? "white" : "text")} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
  disc: { backgroundColor: PHOTO_SHADE },
});
