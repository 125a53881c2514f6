import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { Row } from "@/components/Rows";
import { offerChoices } from "@/lib/ask";
import { useThemeChoice } from "@/lib/theme";

const THEMES = [
  { choice: "system", label: "Same as device", icon: SunMoon },
  { choice: "light", label: "Light", icon: Sun },
  { choice: "dark", label: "Dark", icon: Moon },
] as const;

export function ThemeRow(): ReactNode {
  const chosen = useThemeChoice((state) => state.choice);
  const choices = THEMES.map(({ choice, ...look }) => ({
    ...look,
    selected: choice === chosen,
    run: () => useThemeChoice.setState({ choice }),
  }));
  return (
    <Row
      icon={SunMoon}
      title="Theme"
      value={choices.find(({ selected }) => selected)?.label}
      onPress={() => offerChoices({ title: "Theme" }, choices)}
    />
  );
}
