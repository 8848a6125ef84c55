import { execFileSync } from "node:child_process";

/** A process reads its time zone at start-up, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const { formatPickedDate, parsePickerDates } = require("./pickerDates.ts"); String(${expression})`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: "utf8" };
  return execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", "--print", script],
    options,
  ).trim();
}

test.each([
  ["Europe/Berlin", "00:15"],
  ["America/Los_Angeles", "23:45"],
])("keeps the date that is picked in %s at %s", (timeZone, time) => {
  const expression = `formatPickedDate(new Date("2026-01-15T${time}"))`;

  expect(evaluateInTimeZone(timeZone, expression)).toBe("2026-01-15");
});

test("opens on the given date in a time zone west of UTC", () => {
  const expression = 'parsePickerDates({ value: "2026-01-15" }).value.getDate()';

  expect(evaluateInTimeZone("America/Los_Angeles", expression)).toBe("15");
});
