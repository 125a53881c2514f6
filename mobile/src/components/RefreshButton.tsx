import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTransition, type ReactNode } from "react";
import { ActivityIndicator, Platform, StyleSheet } from "react-native";
import { useColors } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Tap } from "./Tap";

/** Browsers have no pull to refresh, so there a list's header carries this. */
export function RefreshButton({ onRefresh }: { onRefresh: () => Promise<void> }): ReactNode {
  const colors = useColors();
  const [refreshing, startRefresh] = useTransition();
  if (Platform.OS !== "web") return null;
  return (
    <Tap
      aria-label="Refresh"
      aria-busy={refreshing}
      onPress={() => startRefresh(onRefresh)}
      style={styles.button}
    >
      {refreshing ? (
        <ActivityIndicator aria-hidden color={colors.quiet} />
      ) : (
        <Glyph icon={RotateCw} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
