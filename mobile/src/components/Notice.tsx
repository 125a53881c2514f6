import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Text } from "./Text";

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, failed, offline or not-allowed state. */
export function Notice({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.disc}>
        <Glyph icon={icon} size={28} tone="accent" />
      </View>
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      {!!message && (
        <Text tone="quiet" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      paddingHorizontal: 24,
      paddingVertical: 36,
    },
    disc: {
      marginBottom: 8,
      padding: 18,
      borderRadius: PILL_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    message: { maxWidth: 340 },
    actions: { gap: 10, minWidth: 200, marginTop: 14 },
  }),
);
