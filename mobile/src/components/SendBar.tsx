import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode, Ref } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from "react-native";
import { typedText } from "@wayflag/contract/text";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { toastFailure } from "@/lib/toast";
import { useUnsentText } from "@/lib/use-unsent-text";
import { GrowingInput } from "./GrowingInput";
import { IconButton } from "./IconButton";
import { LengthNote } from "./LengthNote";

interface Props {
  /** Names what is being answered. Text left unsent is kept under it. */
  topic: string;
  label: string;
  max: number;
  onSend: (text: string) => Promise<void>;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** The bar at the foot of a post's comments or a conversation. */
export function SendBar({ topic, label, max, onSend, ...input }: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useUnsentText(topic);
  const { data: text } = typedText({ max, required: label }).safeParse(typed);

  function send(): void {
    if (!text) return;
    toastFailure(onSend(text));
    setTyped("");
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const key = event.nativeEvent;
    if (Platform.OS !== "web" || !(key instanceof KeyboardEvent)) return;
    if (key.key !== "Enter" || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.bar}>
      {typed.length > max * 0.8 && <LengthNote text={typed} max={max} />}
      <View style={styles.line}>
        <View style={styles.box}>
          <GrowingInput
            label={label}
            placeholder={label}
            value={typed}
            onChangeText={setTyped}
            onKeyPress={sendOnEnter}
            style={styles.input}
            {...input}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          tone="white"
          disabled={!text}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      gap: 6,
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderColor: colors.hairline,
    },
    line: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
    box: {
      flex: 1,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    input: { maxHeight: 135, paddingHorizontal: 16, paddingTop: 10, paddingBottom: 10 },
    send: { backgroundColor: colors.accentFill },
  }),
);
