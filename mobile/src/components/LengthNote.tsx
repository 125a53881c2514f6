import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { countCharacters, typedText } from "@wayflag/contract/text";
import { InlineError } from "./InlineError";
import { Text } from "./Text";

/** "68 / 500", and the reason once the text is too long. Nothing typed is ever cut off. */
export function LengthNote({ text, max }: { text: string; max: number }): ReactNode {
  const fault = typedText({ max }).safeParse(text).error?.issues[0]?.message;
  return (
    <View style={styles.note}>
      <InlineError message={fault} />
      <Text variant="small" tone={fault ? "accent" : "quiet"} style={styles.count}>
        {countCharacters(text)} / {max}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 12 },
  count: { marginLeft: "auto" },
});
