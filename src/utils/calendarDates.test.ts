import { addCalendarDays, getWeekStart } from "./calendarDates";

test("adds days across the end of a year", () => {
  expect(addCalendarDays("2026-12-31", 1)).toBe("2027-01-01");
});

test.each(["2026-05-11", "2026-05-17"])("the week of %s starts on Monday 11 May", (date) => {
  expect(getWeekStart(date)).toBe("2026-05-11");
});
