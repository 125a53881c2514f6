import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { PILL_RADIUS } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { useUnreadCount } from "../queries";

export function UnreadBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tiny" tone="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

export function MessagesButton(): ReactNode {
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <Tap
      aria-label={unread > 0 ? `Messages, ${unread} unread` : "Messages"}
      onPress={() => router.push("/messages")}
      style={styles.button}
    >
      <Glyph icon={MessageSquare} size={24} />
      <UnreadBadge count={unread} style={styles.corner} />
    </Tap>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center" },
    badge: {
      alignItems: "center",
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 2,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.accentFill,
    },
    corner: { position: "absolute", top: 3, right: 1 },
  }),
);
