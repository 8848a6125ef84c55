import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "../../components/Card";
import { Stepper } from "../../components/Stepper";
import { useDependencies } from "../../hooks/useDependencies";
import { SPACING } from "../../theme/layout";
import { addCalendarDays, formatCalendarDate } from "../../utils/calendarDates";
import { WeekStrip } from "./WeekStrip";

const CARD_PADDING = 7;
/** At font scale 1. In a narrower window, a title with the full weekday can wrap. */
const MIN_FULL_WEEKDAY_WIDTH = 360;

type Props = { date: string; today: string; onChange: (date: string) => void };

export function DiaryDateCard({ date, today, onChange }: Props) {
  const { DatePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const titlePattern = width / fontScale < MIN_FULL_WEEKDAY_WIDTH ? "EEE d MMM" : "EEEE d MMM";
  const year = formatCalendarDate(date, "yyyy");

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <Card style={styles.card}>
      <Stepper
        unit="day"
        title={formatCalendarDate(date, titlePattern)}
        subtitle={today.startsWith(year) ? undefined : year}
        isNextDisabled={date >= today}
        onPrevious={() => onChange(addCalendarDays(date, -1))}
        onNext={() => onChange(addCalendarDays(date, 1))}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      <WeekStrip
        width={width - 2 * (SPACING.gutter + CARD_PADDING)}
        selectedDate={date}
        today={today}
        onSelect={onChange}
      />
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
  card: { gap: 6, padding: CARD_PADDING },
});
