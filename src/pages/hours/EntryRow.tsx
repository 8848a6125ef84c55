import { View } from "react-native";
import type { TimesheetEntryResponse } from "../../api/generated";
import { ListRow } from "../../components/ListRow";
import { Tag } from "../../components/Tag";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import { formatCalendarDate } from "../../utils/calendarDates";
import { describeEntry, formatClockTimes, IN_PROGRESS_LABEL } from "./formatting";
import { HoursFigure } from "./HoursFigure";

type Props = { entry: TimesheetEntryResponse; isToday: boolean };

export function EntryRow({ entry, isToday }: Props) {
  const styles = useStyles();
  const { date, siteName, breakMinutes, hours, overtimeHours } = entry;
  const breakText = breakMinutes > 0 ? `${breakMinutes} min break` : "No break";
  return (
    <ListRow
      accessible
      aria-label={describeEntry(entry)}
      leading={
        <View style={[styles.date, isToday && styles.today]}>
          <Text variant="caption" color={isToday ? "accentText" : "textSecondary"}>
            {formatCalendarDate(date, "EEE")}
          </Text>
          <Text variant="title3" color={isToday ? "accentText" : "textPrimary"}>
            {formatCalendarDate(date, "d")}
          </Text>
        </View>
      }
      title={formatClockTimes(entry)}
      subtitle={`${siteName}\n${hours === null ? "Not counted yet" : breakText}`}
      trailing={
        hours === null ? (
          <Tag label={IN_PROGRESS_LABEL} tone="info" icon="Timer1" />
        ) : (
          <HoursFigure hours={hours} overtimeHours={overtimeHours} />
        )
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  date: {
    minWidth: 42,
    alignItems: "center",
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: RADII.icon,
    backgroundColor: colors.surfaceMuted,
  },
  today: { backgroundColor: colors.accentSurface },
}));
