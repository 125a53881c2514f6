import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";

const UNCORRECTED: Partial<FieldProps> = { autoCapitalize: "none", autoCorrect: false };

/** The keypad and autofill that each kind of value needs. */
const KINDS = {
  text: {},
  email: { ...UNCORRECTED, inputMode: "email", autoComplete: "email" },
  password: { ...UNCORRECTED, autoComplete: "current-password" },
  newPassword: { ...UNCORRECTED, autoComplete: "new-password" },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, Partial<FieldProps>>;

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  kind?: keyof typeof KINDS;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  kind = "text",
  ...props
}: Props<Values, Parsed>): ReactNode {
  const [revealed, setRevealed] = useState(false);
  const isPassword = kind === "password" || kind === "newPassword";
  const reveal = (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={revealed ? "Hide typing" : "Show typing"}
      tone="quiet"
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
          secureTextEntry={isPassword && !revealed}
          after={isPassword && reveal}
          {...KINDS[kind]}
          {...props}
        />
      )}
    />
  );
}
