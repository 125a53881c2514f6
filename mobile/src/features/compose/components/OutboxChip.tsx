import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Glyph } from "@/components/Glyph";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { FLOATING, PILL_RADIUS, SCHEMES } from "@/constants/theme";
import { useOnline } from "@/lib/connection";
import { ENTRIES, oldestFirst } from "@/lib/outbox/errand";
import { useCurrentSpace } from "@/lib/space/current-space";
import { useCollection } from "@/lib/space/hooks";
import type { MemberSpace } from "@/lib/space/member-space";
import { toastFailure } from "@/lib/toast";
import { counted } from "@/lib/wording";
import { sendingState, type SendingState } from "../lib/sending-state";

interface Props {
  /** For each kind of entry that carries a draft, the screen that lists those drafts. */
  listedAt: Record<string, string>;
}

function Pill({
  icon,
  words,
  share = 0,
  onPress,
}: SendingState & { icon: LucideIcon; onPress: () => void }): ReactNode {
  return (
    <Tap onPress={onPress} style={styles.pill}>
      <View style={[styles.meter, { width: `${share * 100}%` }]} />
      <Glyph icon={icon} size={18} tone="white" />
      <Text variant="smallStrong" tone="white" style={styles.words}>
        {words}
      </Text>
    </Tap>
  );
}

function MemberChip({ space: { outbox }, listedAt }: Props & { space: MemberSpace }): ReactNode {
  const online = useOnline();
  const progress = useStore(outbox.progress);
  const entries = oldestFirst(useCollection(ENTRIES).items.values());
  const drafts = entries.filter(({ kind }) => kind in listedAt);
  const outOfTries = entries.filter(({ failed }) => failed && !failed.code);
  const going = drafts.filter(({ failed }) => !failed);
  const current = going.find(({ id }) => progress[id]) ?? going[0];
  const openList = (): void => router.push(listedAt[(current ?? drafts[0])?.kind ?? ""] ?? "/me");

  if (current && online)
    return (
      <Pill
        icon={CloudUpload}
        {...sendingState(current, progress[current.id], online)}
        onPress={openList}
      />
    );
  if (current)
    return (
      <Pill
        icon={CloudOff}
        words={`${counted(going.length, "draft")} waiting for a connection`}
        onPress={openList}
      />
    );
  if (outOfTries.length > 0) {
    const retryAll = (): void =>
      toastFailure(Promise.all(outOfTries.map(({ id }) => outbox.retry(id))));
    return <Pill icon={CircleAlert} words="Sending failed · tap to retry" onPress={retryAll} />;
  }
  return (
    drafts.length > 0 && (
      <Pill
        icon={CircleAlert}
        words={`${counted(drafts.length, "draft")} not sent · see why`}
        onPress={openList}
      />
    )
  );
}

/** Floats over every tab while something is going out or has failed to. */
export function OutboxChip(props: Props): ReactNode {
  const space = useCurrentSpace();
  return space && <MemberChip space={space} {...props} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 16,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: FLOATING.edge,
    backgroundColor: FLOATING.fill,
    overflow: "hidden",
  },
  meter: {
    position: "absolute",
    left: 0,
    bottom: 0,
    height: 3,
    backgroundColor: SCHEMES.dark.accent,
  },
  words: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
