import type { PermissionStatus } from "../../src/domain/dependencies/PermissionStatus";

export type FakePermission = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** `statusAfterRequest` is the user's answer to the system prompt; it defaults to `status`. */
  setStatus: (status: PermissionStatus, statusAfterRequest?: PermissionStatus) => void;
};

/** The permission starts as granted. */
export function createFakePermission(): FakePermission {
  let currentStatus: PermissionStatus = "granted";
  let requestResult: PermissionStatus = "granted";

  return {
    getPermission: async () => currentStatus,
    requestPermission: async () => {
      currentStatus = requestResult;
      return currentStatus;
    },
    setStatus: (status, statusAfterRequest = status) => {
      currentStatus = status;
      requestResult = statusAfterRequest;
    },
  };
}
