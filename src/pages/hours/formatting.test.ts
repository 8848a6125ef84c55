import { buildTimesheetEntry } from "../../../tests/support/builders/hoursBuilders";
import { formatClockTimes, formatDateRange, formatHours } from "./formatting";

test.each([
  [0, "0.00"],
  [8.5, "8.50"],
  [1250.75, "1,250.75"],
])("formats %d hours as %s", (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});

test.each([
  ["2026-05-11T14:30:00Z", "07:00–17:30"],
  ["2026-05-11T21:30:00Z", "07:00–Tue 00:30"],
  [null, "From 07:00"],
])("formats clock-out %s in the site's time zone as %s", (clockOut, expected) => {
  const entry = buildTimesheetEntry({ clockIn: "2026-05-11T04:00:00Z", clockOut });

  expect(formatClockTimes(entry)).toBe(expected);
});

test.each([
  ["2026-05-13", "2026-05-13", "13 May"],
  ["2026-05-11", "2026-05-17", "11–17 May"],
  ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
])("formats %s to %s as %s", (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate)).toBe(expected);
});
