import { View } from "react-native";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, TAB_LABEL_MAX_FONT_SCALE } from "../../theme/layout";
import { formatCalendarDate, listWeekDates } from "../../utils/calendarDates";

type Props = { selectedDate: string; today: string; onSelect: (date: string) => void };

export function WeekStrip({ selectedDate, today, onSelect }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {listWeekDates(selectedDate).map((date) => {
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
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  selectedDay: { backgroundColor: colors.accent },
  futureDay: { opacity: 0.45 },
}));
