import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MD3DarkTheme, MD3LightTheme, PaperProvider, configureFonts } from "react-native-paper";
import { Calendar } from "react-native-paper-dates";
import { FONTS, GUTTER } from "@/constants/theme";
import { useColors, useScheme } from "@/lib/theme";

const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400" } });

/** A range calendar shows no icons, but would load a font for one that it hides. */
const WITHOUT_ICONS = { icon: () => null };

type Range = Record<"startDate" | "endDate", Date | undefined>;

export function RangeCalendar(props: Range & { onChange: (range: Range) => void }): ReactNode {
  const colors = useColors();
  const base = useScheme() === "light" ? MD3LightTheme : MD3DarkTheme;
  const paperColors = {
    ...base.colors,
    primary: colors.accent,
    onPrimary: colors.page,
    primaryContainer: colors.visited,
    onPrimaryContainer: colors.text,
    surface: colors.page,
    onSurface: colors.text,
    onSurfaceVariant: colors.text,
    elevation: { ...base.colors.elevation, level3: colors.page },
  };
  return (
    <View style={styles.calendar}>
      <PaperProvider theme={{ ...base, fonts, colors: paperColors }} settings={WITHOUT_ICONS}>
        <Calendar mode="range" locale="en-GB" startWeekOnMonday {...props} />
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { flex: 1, marginHorizontal: -GUTTER } });
