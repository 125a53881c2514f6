import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { FontDisplay, useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { COLUMN_WIDTH } from "@/constants/theme";
import { queryClient } from "@/lib/cache/query-client";
import { passWheelToColumn } from "@/lib/device/mouse";
import { themed, useColors, useScheme } from "@/lib/theme";
import { QuestionHost } from "./QuestionHost";
import { ToastHost } from "./ToastHost";

const FONT_FILES = Object.fromEntries(
  Object.entries({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold }).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]),
);

void preventAutoHideAsync();

/** Fonts, theme, cache and the centred column that every screen stands in. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isLight = useScheme() === "light";
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null || Platform.OS === "web";

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  const base = isLight ? DefaultTheme : DarkTheme;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
        <StatusBar style={isLight ? "dark" : "light"} />
        <View ref={passWheelToColumn} style={styles.window}>
          <View role="main" style={styles.column}>
            {children}
            <QuestionHost />
            <ToastHost />
          </View>
        </View>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: "center", backgroundColor: colors.card },
    column: {
      flex: 1,
      width: "100%",
      maxWidth: COLUMN_WIDTH,
      backgroundColor: colors.page,
      outlineWidth: 1,
      outlineStyle: "solid",
      outlineColor: colors.hairline,
    },
  }),
);
