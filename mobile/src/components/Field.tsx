import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { CONTROL_RADIUS, TYPE } from "@/constants/theme";
import { themed, useColors } from "@/lib/theme";
import { InlineError } from "./InlineError";
import { Text } from "./Text";

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder and setting say enough. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  before,
  after,
  onBlur,
  style,
  ...input
}: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="smallStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {before && <View style={styles.before}>{before}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.quiet}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {after}
      </View>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: "row",
      alignItems: "center",
      borderRadius: CONTROL_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.text },
    wrong: { borderColor: colors.accent },
    before: { paddingLeft: 14, marginRight: -4 },
    // The box's border shows the focus.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 14,
      fontFamily: TYPE.reading.fontFamily,
      fontSize: TYPE.reading.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: "solid",
    },
    multiline: { minHeight: 96, paddingVertical: 12, verticalAlign: "top" },
  }),
);
