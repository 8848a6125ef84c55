import { useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Stepper } from "../../components/Stepper";
import { useDependencies } from "../../hooks/useDependencies";
import { addCalendarDays, formatCalendarDate } from "../../utils/calendarDates";
import { WeekStrip } from "./WeekStrip";

type Props = { date: string; today: string; onChange: (date: string) => void };

export function DiaryDateCard({ date, today, onChange }: Props) {
  const { DatePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const year = formatCalendarDate(date, "yyyy");

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <Card style={styles.card}>
      <Stepper
        unit="day"
        title={formatCalendarDate(date, "EEEE d MMMM")}
        subtitle={today.startsWith(year) ? undefined : year}
        isNextDisabled={date >= today}
        onPrevious={() => onChange(addCalendarDays(date, -1))}
        onNext={() => onChange(addCalendarDays(date, 1))}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      <WeekStrip selectedDate={date} today={today} onSelect={onChange} />
      {isPickerOpen && (
        <DatePicker
          value={date}
          maximumDate={today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 7 },
});
