import { getPermissionStatus } from "./getPermissionStatus";

test.each([
  [{ granted: true, canAskAgain: false }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps %j to %s", (response, expectedStatus) => {
  expect(getPermissionStatus(response)).toBe(expectedStatus);
});
