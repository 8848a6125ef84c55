import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { TimesheetEntryResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { formatCalendarDate } from "../../utils/calendarDates";
import {
  describeEntry,
  formatClockTimes,
  formatHours,
  formatOvertime,
  IN_PROGRESS_LABEL,
} from "./formatting";

type Props = { entries: TimesheetEntryResponse[] };

export function EntryTable({ entries }: Props) {
  const columns = useColumnStyles();
  return (
    <Card variant="panel" style={styles.table}>
      <Row aria-hidden gap={0}>
        <Text variant="caption" color="textSecondary" style={columns.date}>
          Date
        </Text>
        <Text variant="caption" color="textSecondary" style={columns.times}>
          In – out
        </Text>
        <Text variant="caption" color="textSecondary" style={columns.number}>
          Break
        </Text>
        <Text variant="caption" color="textSecondary" style={columns.number}>
          Hours
        </Text>
      </Row>
      {entries.map((entry) => (
        <View key={entry.id} accessible aria-label={describeEntry(entry)}>
          <Row gap={0}>
            <Text variant="footnote" weight="700" style={columns.date}>
              {formatCalendarDate(entry.date, "EEE d")}
            </Text>
            <Text variant="footnote" color="textSecondary" style={columns.times}>
              {formatClockTimes(entry)}
            </Text>
            {entry.hours === null ? (
              <Text variant="footnote" weight="700" color="info" style={columns.status}>
                {IN_PROGRESS_LABEL}
              </Text>
            ) : (
              <>
                <Text variant="footnote" color="textSecondary" style={columns.number}>
                  {entry.breakMinutes} min
                </Text>
                <Text variant="footnote" weight="700" isTabular style={columns.number}>
                  {formatHours(entry.hours)}
                </Text>
              </>
            )}
          </Row>
          {entry.overtimeHours ? (
            <Text variant="caption" color="accentText" align="right">
              {formatOvertime(entry.overtimeHours)}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

/** Column widths follow the font scale, so that large text wraps whole cells and not digits. */
function useColumnStyles() {
  const { fontScale } = useWindowDimensions();
  const buildStyle = (minWidth: number, textAlign: "left" | "right") => ({
    flexBasis: minWidth * fontScale,
    flexGrow: minWidth,
    textAlign,
  });
  return {
    date: buildStyle(52, "left"),
    times: buildStyle(86, "left"),
    number: buildStyle(46, "right"),
    status: buildStyle(2 * 46, "right"),
  };
}

const styles = StyleSheet.create({
  table: { gap: 12, marginHorizontal: 10, marginBottom: 10 },
});
