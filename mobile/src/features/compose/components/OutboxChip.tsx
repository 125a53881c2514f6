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
import { sendDraft } from "@/features/drafts/errands";
import { useOnline } from "@/lib/connection";
import { ENTRIES } from "@/lib/outbox/errand";
import { useCurrentSpace } from "@/lib/space/current-space";
import { useCollection, useQueued } from "@/lib/space/hooks";
import type { MemberSpace } from "@/lib/space/member-space";
import { toastFailure } from "@/lib/toast";
import { counted } from "@/lib/wording";
import { sendingState, type SendingState } from "../lib/sending-state";

const openDrafts = (): void => router.push("/drafts");

function Pill({
  icon,
  words,
  share = 0,
  onPress = openDrafts,
}: SendingState & { icon: LucideIcon; onPress?: () => void }): ReactNode {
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

function MemberChip({ space: { outbox } }: { space: MemberSpace }): ReactNode {
  const online = useOnline();
  const progress = useStore(outbox.progress);
  const drafts = useQueued(sendDraft);
  const outOfTries = [...useCollection(ENTRIES).items.values()].filter(
    ({ failed }) => failed && !failed.code,
  );
  const going = drafts.filter(({ failed }) => !failed);
  const current = going.find(({ id }) => progress[id]) ?? going[0];

  if (current && online)
    return <Pill icon={CloudUpload} {...sendingState(current, progress[current.id], online)} />;
  if (current)
    return (
      <Pill icon={CloudOff} words={`${counted(going.length, "draft")} waiting for a connection`} />
    );
  if (outOfTries.length > 0) {
    const retryAll = (): void =>
      toastFailure(Promise.all(outOfTries.map(({ id }) => outbox.retry(id))));
    return <Pill icon={CircleAlert} words="Sending failed · tap to retry" onPress={retryAll} />;
  }
  return (
    drafts.length > 0 && (
      <Pill icon={CircleAlert} words={`${counted(drafts.length, "post")} not sent · see why`} />
    )
  );
}

/** Floats over every tab while something is going out or has failed to. */
export function OutboxChip(): ReactNode {
  const space = useCurrentSpace();
  return space && <MemberChip space={space} />;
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
