import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Byline } from "@wayflag/contract/members";
import { AVATAR_COLORS, PILL_RADIUS } from "@/constants/theme";
import { Text } from "./Text";

interface Props {
  member: Byline;
  size?: number;
}

export function Avatar({ member, size = 32 }: Props): ReactNode {
  const backgroundColor = AVATAR_COLORS[parseInt(member.id.slice(0, 6), 16) % AVATAR_COLORS.length];
  const [initial = "·"] = /[\p{L}\p{N}]/u.exec(member.displayName) ?? [];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
      {member.avatarUrl && (
        <Image
          source={member.avatarUrl}
          recyclingKey={member.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
    overflow: "hidden",
  },
});
