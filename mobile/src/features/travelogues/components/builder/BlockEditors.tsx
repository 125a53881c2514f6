import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@wayflag/contract/limits";
import { Chip } from "@/components/Chip";
import { Glyph } from "@/components/Glyph";
import { GrowingInput } from "@/components/GrowingInput";
import { IconButton } from "@/components/IconButton";
import { LengthNote } from "@/components/LengthNote";
import { PhotoTag } from "@/components/PhotoTag";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CARD_RADIUS } from "@/constants/theme";
import { DraftPicture } from "@/features/drafts/components/DraftPicture";
import { useOnline } from "@/lib/connection";
import { themed } from "@/lib/theme";
import type { DraftPhoto, DraftText } from "../../lib/travelogue-draft";

export function AddTextButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tap onPress={onPress} style={styles.add}>
      <Glyph icon={Plus} size={16} tone="quiet" />
      <Text variant="smallStrong" tone="quiet">
        Add text
      </Text>
    </Tap>
  );
}

export function PhotoEditor({
  photo,
  onRetag,
  onRemove,
}: {
  photo: DraftPhoto;
  onRetag: () => void;
  onRemove: () => void;
}): ReactNode {
  const styles = useStyles();
  const unnamed = useOnline() ? "Finding the place…" : "Named later";
  const placeName = photo.place === undefined ? unnamed : (photo.place?.name ?? "Add a place");
  return (
    <View style={[styles.card, styles.photo]}>
      <View style={styles.picture}>
        <DraftPicture item={photo.item} />
        {photo.fromPrivatePost && <PhotoTag icon={Lock} style={styles.lock} />}
      </View>
      <View style={styles.facts}>
        <Text
          variant="small"
          tone="quiet"
        >{`${photo.takenAt.slice(11, 16)}${photo.fromPrivatePost ? " · From a private post" : ""}`}</Text>
        <Chip
          label={placeName}
          aria-label={`Place: ${placeName}`}
          icon={MapPin}
          onCard
          onPress={onRetag}
        />
      </View>
      <IconButton icon={X} label="Remove photo" tone="quiet" onPress={onRemove} />
    </View>
  );
}

interface TextProps {
  block: DraftText;
  autoFocus: boolean;
  onFocus: () => void;
  onBlur: () => void;
  onChange: (text: string) => void;
  onRemove: () => void;
}

export function TextEditor({
  block: { id, text },
  onChange,
  onRemove,
  ...focus
}: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.text]}>
      <View style={styles.typing}>
        <GrowingInput
          key={id}
          label="Text"
          placeholder="What happened here?"
          value={text}
          onChangeText={onChange}
          style={styles.input}
          {...focus}
        />
        {text.length > LIMITS.travelogueText * 0.8 && (
          <LengthNote text={text} max={LIMITS.travelogueText} />
        )}
      </View>
      <IconButton icon={X} label="Remove text" tone="quiet" onPress={onRemove} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    add: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
    card: {
      flexDirection: "row",
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
    photo: { alignItems: "center", padding: 8, paddingRight: 0, backgroundColor: colors.card },
    picture: {
      width: "34%",
      aspectRatio: 4 / 3,
      marginRight: 12,
      borderRadius: 10,
      overflow: "hidden",
      backgroundColor: colors.hairline,
    },
    lock: { position: "absolute", left: 4, bottom: 4 },
    facts: { flex: 1, alignItems: "flex-start" },
    text: { alignItems: "flex-start", marginVertical: 8 },
    typing: { flex: 1, paddingLeft: 14, paddingVertical: 11 },
    input: { minHeight: 48 },
  }),
);
