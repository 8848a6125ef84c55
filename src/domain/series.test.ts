import { appendReading } from "./series";

const buildPoint = (minute, value) => ({ at: new Date(minute * 60_000).toISOString(), value });

test.each([
  ["keeps a bucket's peak", buildPoint(4, 3), [5]],
  ["replaces a bucket's lower value", buildPoint(4, 7), [7]],
  ["starts the next bucket", buildPoint(5, 3), [5, 3]],
])("appendReading %s", (_, reading, expectedValues) => {
  const series = appendReading([buildPoint(1, 5)], reading);

  expect(series.map(({ value }) => value)).toEqual(expectedValues);
});

test("appendReading keeps at most 288 points", () => {
  const readings = Array.from({ length: 300 }, (_, index) => buildPoint(index * 5, index));

  expect(readings.reduce(appendReading, [])).toEqual(readings.slice(12));
});
