import type { PermissionResponse } from "expo";
import type { PermissionStatus } from "../domain/dependencies/PermissionStatus";

export function getPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}
