import { StyleSheet, View } from "react-native";
import type { TimesheetResponse } from "../../api/generated";
import { Divider } from "../../components/Divider";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { listWeekDates } from "../../utils/calendarDates";
import { DayBar } from "./DayBar";
import { formatHours } from "./formatting";
import { LegendDot } from "./LegendDot";
import { TotalHours } from "./TotalHours";

/** Gives ordinary weeks one scale, so that their bars are comparable. */
const MIN_SCALE_HOURS = 10;

type Props = { timesheet: TimesheetResponse; weekStart: string };

export function WeekSummary({ timesheet, weekStart }: Props) {
  const { items, totalsByDate, totalHours, overtimeHours } = timesheet;
  const scaleHours = Math.max(MIN_SCALE_HOURS, ...totalsByDate.map((day) => day.totalHours));
  return (
    <>
      <Divider />
      <Row style={styles.summary}>
        <View style={styles.totals}>
          <TotalHours hours={totalHours} />
          <View style={styles.legend}>
            <LegendDot color="accent" />
            <Text variant="footnote" color="textSecondary">
              <Text variant="footnote" weight="700">
                {formatHours(overtimeHours)}
              </Text>{" "}
              overtime
            </Text>
          </View>
        </View>
        <View style={styles.bars}>
          {listWeekDates(weekStart).map((date) => (
            <DayBar
              key={date}
              date={date}
              totals={totalsByDate.find((day) => day.date === date)}
              isInProgress={items.some((entry) => entry.date === date && !entry.clockOut)}
              scaleHours={scaleHours}
            />
          ))}
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center" },
  totals: { flexGrow: 1, minWidth: 110, gap: 4 },
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
  bars: {
    flexGrow: 2,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 2,
  },
});
