import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { answer, useAsked } from "@/lib/ask";
import { Button } from "./Button";
import { Glyph } from "./Glyph";
import { Row, RowGroup } from "./Rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const dismiss = (): void => answer();

/** Shows what `offerChoices`, `askToConfirm` and `tell` open. */
export function QuestionHost(): ReactNode {
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Sheet title={asked.title} onClose={dismiss}>
      {!!asked.message && <Text tone="quiet">{asked.message}</Text>}
      {asked.confirm && (
        <Button label={asked.confirm.label} onPress={() => answer(asked.confirm)} />
      )}
      {!asked.choices && (
        <Button label={asked.confirm ? "Cancel" : "OK"} look="quiet" onPress={dismiss} />
      )}
      {asked.choices && (
        <RowGroup>
          {asked.choices.map((choice) => (
            <Row
              key={choice.label}
              role={choice.selected === undefined ? "button" : "radio"}
              aria-checked={choice.selected}
              title={choice.label}
              detail={choice.detail}
              icon={choice.icon}
              tone={choice.destructive ? "accent" : "text"}
              accessory={choice.selected ? <Glyph icon={Check} size={20} /> : null}
              onPress={() => answer(choice)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
