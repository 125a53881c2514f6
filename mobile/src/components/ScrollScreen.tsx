import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "@/constants/theme";
import { OfflineBanner } from "./OfflineBanner";
import { Screen } from "./Screen";
import { TopBar } from "./TopBar";

interface Props {
  title: string;
  /** Where Back leads when the screen was opened from a link. */
  home: Href;
  children: ReactNode;
}

/** A form, a page of settings or a page to read. */
export function ScrollScreen({ children, ...bar }: Props): ReactNode {
  return (
    <Screen>
      <TopBar {...bar} />
      <OfflineBanner />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, padding: GUTTER, paddingBottom: 32 } });
