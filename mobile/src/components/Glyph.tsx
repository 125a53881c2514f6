import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useColors } from "@/lib/theme";

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export function Glyph({ icon: Drawing, size = 22, tone = "text", filled }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : "none"} strokeWidth={2} />
    </View>
  );
}
