import { View } from "react-native";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADII, TAB_LABEL_MAX_FONT_SCALE } from "../../theme/layout";
import { formatCalendarDate, listWeekDates } from "../../utils/calendarDates";

type Props = {
  width: number;
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
};

/** Shows as many days of the selected week as `width` has touch targets for. */
export function WeekStrip({ width, selectedDate, today, onSelect }: Props) {
  const styles = useStyles();
  const weekDates = listWeekDates(selectedDate);
  const dayCount = Math.floor(width / MIN_TOUCH_TARGET);
  const startIndex = Math.max(weekDates.indexOf(selectedDate) + 1 - dayCount, 0);
  return (
    <View style={styles.strip}>
      {weekDates.slice(startIndex, startIndex + dayCount).map((date) => {
        const isSelected = date === selectedDate;
        return (
          <SpringPressable
            key={date}
            aria-label={formatCalendarDate(date, "EEEE d MMMM")}
            aria-selected={isSelected}
            disabled={date > today}
            haptic="selection"
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay, date > today && styles.futureDay]}
          >
            <Text
              variant="caption"
              color={isSelected ? "onAccent" : "textSecondary"}
              maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
            >
              {date === today ? "Today" : formatCalendarDate(date, "EEE")}
            </Text>
            <Text
              variant="title3"
              color={isSelected ? "onAccent" : "textPrimary"}
              maxFontSizeMultiplier={1.5}
            >
              {formatCalendarDate(date, "d")}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexDirection: "row" },
  day: {
    flex: 1,
    minHeight: 54,
    paddingVertical: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  selectedDay: { backgroundColor: colors.accent },
  futureDay: { opacity: 0.45 },
}));
