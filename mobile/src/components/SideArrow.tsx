import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";
import { IconButton } from "./IconButton";
import type { TapProps } from "./Tap";

interface Props extends Pick<TapProps, "onPress" | "tabIndex"> {
  side: "left" | "right";
  label: string;
}

/** Stands on the edge of something that a finger would swipe. */
export function SideArrow({ side, ...button }: Props): ReactNode {
  return (
    <IconButton
      icon={side === "left" ? ChevronLeft : ChevronRight}
      onPhoto
      style={[styles.arrow, { [side]: 8 }]}
      {...button}
    />
  );
}

const styles = StyleSheet.create({
  arrow: { position: "absolute", top: "50%", marginTop: -TOUCH_TARGET / 2 },
});
