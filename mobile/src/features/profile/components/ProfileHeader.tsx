import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Profile } from "@wayflag/contract/members";
import { Avatar } from "@/components/Avatar";
import { CounterTiles } from "@/components/CounterTiles";
import { Glyph } from "@/components/Glyph";
import { RowGroup } from "@/components/Rows";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { useMemberCounts } from "../queries";

interface Props {
  profile: Profile;
  /** Stands where a bio would, if there is none. */
  withoutBio: string;
  onEdit?: () => void;
  /** Goes between the counters and the posts. */
  children: ReactNode;
}

/** All that is above the grid of posts, on Me and on anyone's profile. */
export function ProfileHeader({ profile, withoutBio, onEdit, children }: Props): ReactNode {
  const counts = useMemberCounts(profile.id);
  const identity = (
    <>
      <Avatar member={profile} size={56} />
      <View style={styles.words}>
        <Text variant="title">{profile.displayName}</Text>
        <Text variant="small" tone="quiet">
          {profile.bio || withoutBio}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      <RowGroup>
        {onEdit ? (
          <Tap
            aria-label={`Edit profile, ${profile.displayName}`}
            onPress={onEdit}
            style={styles.card}
          >
            {identity}
            <Glyph icon={ChevronRight} size={18} tone="quiet" />
          </Tap>
        ) : (
          <View style={styles.card}>{identity}</View>
        )}
      </RowGroup>
      <CounterTiles counts={counts} />
      {children}
      <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
        Posts
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: GUTTER },
  words: { flex: 1, gap: 2 },
  heading: { marginVertical: 10 },
});
