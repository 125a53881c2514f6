import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

/** Short paragraphs, each under its own heading. */
export function Passages({ passages }: { passages: { title: string; text: string }[] }): ReactNode {
  return passages.map(({ title, text }) => (
    <View key={title} style={styles.passage}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text selectable tone="quiet">
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ passage: { gap: 4, paddingVertical: 3 } });
