import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { onDemand } from "@/lib/on-demand";
import { toastFailure } from "@/lib/toast";

export const calendar = onDemand(() => import("./DateRangePicker"));

export function ChooseDatesButton({
  onChoose,
}: {
  onChoose: (firstDay: string, lastDay: string) => void;
}): ReactNode {
  const [Calendar, setCalendar] = useState<typeof calendar.loaded>();
  return (
    <View>
      <Button
        label="Choose dates"
        look="quiet"
        icon={CalendarRange}
        onPress={() => toastFailure(calendar.load().then(setCalendar))}
      />
      {Calendar && (
        <Calendar.DateRangePicker onChoose={onChoose} onClose={() => setCalendar(undefined)} />
      )}
    </View>
  );
}
