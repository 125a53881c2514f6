import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Byline } from "@wayflag/contract/members";
import { Avatar } from "./Avatar";
import { RING_ROOM, Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  member: Byline;
  onPress: () => void;
}

export function MemberLink({ member, onPress }: Props): ReactNode {
  return (
    <Tap
      role="link"
      aria-label={`${member.displayName}'s profile`}
      onPress={onPress}
      style={styles.link}
    >
      <Avatar member={member} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {member.displayName}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 10, flexShrink: 1, ...RING_ROOM },
  name: { flexShrink: 1 },
});
