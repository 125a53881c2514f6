import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { GUTTER } from "@/constants/theme";
import { reportChoice } from "@/features/safety/usecases/report";
import { offerChoices } from "@/lib/ask";
import { useMember } from "@/lib/space/hooks";
import { themed } from "@/lib/theme";
import { unsentNote, type ShownMessage } from "../lib/with-unsent";
import { SharedPost } from "./SharedPost";

function nameOfDay(time: string): string {
  if (isToday(time)) return "Today";
  return isYesterday(time)
    ? "Yesterday"
    : format(time, isThisYear(time) ? "EEEE d MMMM" : "d MMMM yyyy");
}

/** The time or state beside a message. Where there is something to do, it opens the choices. */
function Stamp({ message, isOwn }: { message: ShownMessage; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  const { outbox } = useMember().space;
  const { id, unsent, sentAt } = message;
  const tone = unsent?.failed ? "accent" : "quiet";
  const words = unsentNote(message) ?? format(sentAt, "HH:mm");
  const note = (
    <Text variant="tiny" tone={tone} style={styles.note}>
      {words}
    </Text>
  );
  if (isOwn && !unsent?.failed) return note;

  function offerOptions(): void {
    if (!unsent) return offerChoices({ title: "Message" }, [reportChoice({ kind: "message", id })]);
    offerChoices({ title: "This wasn't sent", message: unsent.failed?.reason }, [
      { label: "Try again", icon: RotateCw, run: () => outbox.retry(unsent.id) },
      { label: "Discard", icon: Trash, destructive: true, run: () => outbox.withdraw(unsent.id) },
    ]);
  }
  return (
    <Tap
      aria-label={`${words}, message options`}
      onPress={offerOptions}
      style={isOwn ? [styles.stamp, styles.atRight] : styles.theirStamp}
    >
      <Glyph icon={unsent ? RotateCw : Ellipsis} size={14} tone={tone} />
      {note}
    </Tap>
  );
}

interface Props {
  message: ShownMessage;
  peerName: string;
  /** The message above this one. */
  earlier: ShownMessage | undefined;
}

export const MessageRow = memo(function MessageRow({
  message,
  peerName,
  earlier,
}: Props): ReactNode {
  const styles = useStyles();
  const { senderId, text, postId, sentAt } = message;
  const isOwn = senderId === useMember().account.id;
  return (
    <View style={earlier?.senderId !== senderId && styles.newTurn}>
      {(!earlier || !isSameDay(earlier.sentAt, sentAt)) && (
        <Text variant="smallStrong" tone="quiet" centered style={styles.day}>
          {nameOfDay(sentAt)}
        </Text>
      )}
      <View
        role="article"
        aria-label={`From ${isOwn ? "you" : peerName}`}
        style={[styles.line, isOwn && styles.ownLine]}
      >
        <View style={[styles.parts, isOwn && styles.atRight]}>
          {postId !== null && <SharedPost id={postId} />}
          {text !== null && (
            <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
              <Text selectable variant="reading" tone={isOwn ? "white" : "text"}>
                {text}
              </Text>
            </View>
          )}
        </View>
        <Stamp message={message} isOwn={isOwn} />
      </View>
    </View>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    newTurn: { paddingTop: 8 },
    day: { paddingTop: 16, paddingBottom: 10 },
    line: {
      flexDirection: "row",
      alignItems: "flex-end",
      gap: 6,
      paddingHorizontal: GUTTER,
      paddingVertical: 2,
    },
    ownLine: { flexDirection: "row-reverse" },
    parts: { flexShrink: 1, alignItems: "flex-start", gap: 4, maxWidth: "80%" },
    atRight: { alignItems: "flex-end" },
    bubble: {
      maxWidth: "100%",
      paddingHorizontal: 14,
      paddingVertical: 9.5,
      borderRadius: 20,
      borderWidth: 1,
      overflow: "hidden",
    },
    own: {
      borderBottomRightRadius: 6,
      borderColor: colors.accentFill,
      backgroundColor: colors.accentFill,
    },
    theirs: {
      borderBottomLeftRadius: 6,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    stamp: { justifyContent: "flex-end" },
    theirStamp: { flexDirection: "row-reverse", alignItems: "center", gap: 3, paddingTop: 24 },
    note: { flexShrink: 0, paddingBottom: 3 },
  }),
);
