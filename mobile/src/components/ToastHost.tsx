import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_RADIUS, FLOATING, GUTTER } from "@/constants/theme";
import { useOnline } from "@/lib/connection";
import { FixedScheme } from "@/lib/theme";
import { hideToast, useToast } from "@/lib/toast";
import { Button } from "./Button";
import { Text } from "./Text";

/** Under the top bar, where no keyboard, tab bar or main button is in the way. */
const FROM_TOP = 60;
const OFFLINE_BANNER_HEIGHT = 32;

export function ToastHost(): ReactNode {
  const toast = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, 2500 + toast.text.length * 50 + (toast.action ? 3000 : 0));
    return () => clearTimeout(timer);
  }, [toast]);

  return <Toast />;
}

export function Toast(): ReactNode {
  const toast = useToast();
  const top = useSafeAreaInsets().top + FROM_TOP + (useOnline() ? 0 : OFFLINE_BANNER_HEIGHT);

  function act(): void {
    hideToast();
    toast?.action?.run();
  }

  return (
    <FixedScheme value="dark">
      <View role="status" style={[styles.area, { top }]}>
        {toast && (
          <View style={[styles.toast, !toast.action && styles.passive]}>
            <Text style={styles.text}>{toast.text}</Text>
            {toast.action && <Button label={toast.action.label} look="link" onPress={act} />}
          </View>
        )}
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: FLOATING.edge,
    backgroundColor: FLOATING.fill,
  },
  passive: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 12 },
});
