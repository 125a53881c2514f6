import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/lib/theme";

interface Props {
  children: ReactNode;
  /** The edges to keep clear. A tab passes only the top, since the tab bar covers the bottom. */
  edges?: Edge[];
}

/** A page that stays clear of the system's bars and the keyboard. */
export function Screen({ children, edges = ["top", "bottom"] }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Holds a screen's main button, under whatever scrolls. */
export function ScreenFoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().foot}>{children}</View>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    foot: { gap: 8, padding: GUTTER, paddingTop: 8 },
  }),
);
