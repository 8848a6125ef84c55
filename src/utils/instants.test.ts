import { formatAge, formatDayAndTime, getCalendarDate } from "./instants";

const NOW = Date.parse("2026-05-13T11:20Z");

test.each([
  ["Europe/Berlin", "2026-01-14"],
  ["America/Los_Angeles", "2026-01-13"],
])("23:15 UTC on 13 January is in %s on %s", (timeZone, expectedDate) => {
  expect(getCalendarDate("2026-01-13T23:15Z", timeZone)).toBe(expectedDate);
});

test.each([
  ["2026-05-12T21:05Z", "Today, 00:05"],
  ["2026-05-12T20:59Z", "Yesterday, 23:59"],
  ["2026-05-07T13:45Z", "7 May, 16:45"],
  ["2025-12-31T10:00Z", "31 Dec 2025, 12:00"],
])("formats %s in Helsinki as %s", (instant, expectedText) => {
  expect(formatDayAndTime(instant, NOW, "Europe/Helsinki")).toBe(expectedText);
});

test.each([
  ["2026-05-13T11:22Z", "just now"],
  ["2026-05-13T11:08Z", "12 min ago"],
  ["2026-05-12T11:00Z", "24 h ago"],
  ["2026-05-10T11:00Z", "3 days ago"],
])("formats the age of %s as %s", (instant, expectedText) => {
  expect(formatAge(instant, NOW)).toBe(expectedText);
});
