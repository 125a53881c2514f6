import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { RangeCalendar } from "./RangeCalendar";

const PATTERN = "dd/MM/yyyy";
const WHOLE_DATE = /^(\d\d?)\D(\d\d?)\D(\d{4})$/;
const ENDS = [
  ["first", "First day"],
  ["last", "Last day"],
] as const;

const asText = (date: Date | undefined): string => (date ? format(date, PATTERN) : "");

function asDate(text: string): Date | undefined {
  const date = parse(WHOLE_DATE.exec(text)?.slice(1).join("/") ?? "", PATTERN, new Date());
  return isValid(date) ? date : undefined;
}

interface Props {
  onChoose: (firstDay: string, lastDay: string) => void;
  onClose: () => void;
}

export function DateRangePicker({ onChoose, onClose }: Props): ReactNode {
  const [texts, setTexts] = useState({ first: "", last: "" });
  const [typedFirst, setTypedFirst] = useState("");
  const [first, last] = [asDate(texts.first), asDate(texts.last || texts.first)];
  const isBackwards = first && last && last < first;

  function faultOf(end: keyof typeof texts): string | undefined {
    const text = texts[end];
    const looksFinished = WHOLE_DATE.test(text) || text.length >= PATTERN.length;
    if (looksFinished && !asDate(text)) return "Use day/month/year.";
    return end === "last" && isBackwards ? "This is before the first day." : undefined;
  }

  function type(end: keyof typeof texts, text: string): void {
    setTexts({ ...texts, [end]: text });
    if (end === "first" && asDate(text)) setTypedFirst(text);
  }

  function confirm(): void {
    if (!first || !last || isBackwards) return;
    onClose();
    onChoose(format(first, "yyyy-MM-dd"), format(last, "yyyy-MM-dd"));
  }

  return (
    <Sheet title="When was the trip?" onClose={onClose} filled>
      <View style={styles.ends}>
        {ENDS.map(([end, label]) => (
          <View key={end} style={styles.end}>
            <Field
              label={label}
              placeholder={PATTERN.toUpperCase()}
              keyboardType="numbers-and-punctuation"
              value={texts[end]}
              error={faultOf(end)}
              onChangeText={(text) => type(end, text)}
              onSubmitEditing={confirm}
            />
          </View>
        ))}
      </View>
      {/* The calendar scrolls to its first day only when it mounts. */}
      <RangeCalendar
        key={typedFirst}
        startDate={first}
        endDate={isBackwards ? undefined : asDate(texts.last)}
        onChange={({ startDate, endDate }) =>
          setTexts({ first: asText(startDate), last: asText(endDate) })
        }
      />
      <Button label="Show photos" disabled={!first || !last || isBackwards} onPress={confirm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ ends: { flexDirection: "row", gap: 10 }, end: { flex: 1 } });
