import type { AppDependencies } from "../domain/dependencies/AppDependencies";
import { createClient, type Client } from "./generated/client";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiConnection = Pick<AppDependencies, "apiUrl" | "httpAdapter">;

/** Creates a client that sends no token. */
export function createApiClient({ apiUrl, httpAdapter }: ApiConnection): Client {
  return createClient({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
}
