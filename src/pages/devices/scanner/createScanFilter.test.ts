import { createScanFilter } from "./createScanFilter";

test("accepts a code once while it stays in view", () => {
  const isNewScan = createScanFilter();

  expect([0, 1500, 3000].map((time) => isNewScan("A", time))).toEqual([true, false, false]);
});

test("accepts a code again after it was out of view", () => {
  const isNewScan = createScanFilter();
  isNewScan("A", 0);

  expect(isNewScan("A", 2000)).toBe(true);
});

test("does not alternate between two codes in view", () => {
  const isNewScan = createScanFilter();

  expect(["A", "B", "A", "B"].filter((code) => isNewScan(code, 0))).toEqual(["A", "B"]);
});
