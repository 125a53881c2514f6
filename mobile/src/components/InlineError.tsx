import type { ReactNode } from "react";
import { Text } from "./Text";

export function InlineError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="accent">
      {message}
    </Text>
  );
}
