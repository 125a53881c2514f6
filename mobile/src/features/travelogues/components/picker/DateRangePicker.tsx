import { format } from "date-fns/format";
import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { MD3DarkTheme, MD3LightTheme, PaperProvider, configureFonts } from "react-native-paper";
import { DatePickerModal, enGB, registerTranslation } from "react-native-paper-dates";
import { FONTS } from "@/constants/theme";
import { useColors, useScheme } from "@/lib/theme";

registerTranslation("en-GB", enGB);

/** Paper asks for icons by their Material names. */
const ICONS: Record<string, LucideIcon> = {
  close: X,
  "pencil-outline": Pencil,
  "menu-down": ChevronDown,
  "menu-up": ChevronUp,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
};

function icon({ name, color }: { name: string; color?: string }): ReactNode {
  const Drawing = ICONS[name] ?? Calendar;
  return <Drawing color={color} size={22} />;
}

const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400" } });

interface Props {
  onChoose: (firstDay: string, lastDay: string) => void;
  onClose: () => void;
}

export function DateRangePicker({ onChoose, onClose }: Props): ReactNode {
  const colors = useColors();
  const base = useScheme() === "light" ? MD3LightTheme : MD3DarkTheme;
  const paperColors = {
    ...base.colors,
    primary: colors.accent,
    onPrimary: colors.page,
    primaryContainer: colors.visited,
    onPrimaryContainer: colors.text,
    surface: colors.page,
    surfaceVariant: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.quiet,
    elevation: { ...base.colors.elevation, level3: colors.page },
  };

  function confirm({ startDate, endDate }: { startDate?: Date; endDate?: Date }): void {
    onClose();
    if (startDate)
      onChoose(format(startDate, "yyyy-MM-dd"), format(endDate ?? startDate, "yyyy-MM-dd"));
  }

  return (
    <PaperProvider theme={{ ...base, fonts, colors: paperColors }} settings={{ icon }}>
      <DatePickerModal
        visible
        mode="range"
        locale="en-GB"
        label="When was the trip?"
        saveLabel="Show photos"
        startWeekOnMonday
        startDate={undefined}
        endDate={undefined}
        onConfirm={confirm}
        onDismiss={onClose}
      />
    </PaperProvider>
  );
}
