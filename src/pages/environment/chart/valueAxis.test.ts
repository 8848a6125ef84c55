import { computeValueAxis } from "./valueAxis";

test.each([
  [[12, 131], { min: 0, middle: 70, max: 140 }],
  [[42, 85], { min: 40, middle: 65, max: 90 }],
  [[-7.5, 2], { min: -8, middle: -3, max: 2 }],
  [[21], { min: 21, middle: 22, max: 23 }],
  [[0, 50_000], { min: 0, middle: 25_000, max: 50_000 }],
])("encloses %j with round ticks", (values, expectedAxis) => {
  expect(computeValueAxis(values)).toEqual(expectedAxis);
});
