import { formatFileSize, getExpiryState, MAX_DOCUMENT_BYTES, sortByExpiry } from "./documents";

test.each([
  [null, "valid"],
  ["2027-02-15", "valid"],
  ["2027-02-14", "expiring"],
  ["2027-01-15", "expiring"],
  ["2027-01-14", "expired"],
])("on 2027-01-15, a document with the expiry date %s is %s", (expiresOn, expectedState) => {
  expect(getExpiryState(expiresOn, "2027-01-15")).toBe(expectedState);
});

test("sorts the earliest expiry first and no expiry last", () => {
  const documents = [null, "2030-01-01", "2020-01-01"].map((expiresOn) => ({ expiresOn }));

  const dates = sortByExpiry(documents).map(({ expiresOn }) => expiresOn);

  expect(dates).toEqual(["2020-01-01", "2030-01-01", null]);
});

test.each([
  [1, "1 KB"],
  [MAX_DOCUMENT_BYTES, "10 MB"],
  [MAX_DOCUMENT_BYTES + 1, "10.1 MB"],
])("formats %d bytes as %s", (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
