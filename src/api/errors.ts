import { isAxiosError, isCancel } from "axios";
import type { ErrorResponse } from "./generated";

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorResponse | null>(error) ? error.response?.data?.code : undefined;
}

/** True if a request timed out or did not reach the server. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

/** True if the role, the site's features or the user's assignments rule out a resource. */
export function isAccessError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}

/** Returns a query's data, unless the server has since denied access to it. */
export function getAccessibleData<Data>(query: { data: Data; error: unknown }): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}
