import { CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { createApiClient, type ApiConnection } from "./createApiClient";
import { getErrorCode, getErrorStatus } from "./errors";
import { refreshTokens, type TokenPair } from "./generated";
import type { Client } from "./generated/client";

export type SessionRejection = "expired" | "inactive";

type TokenStore = {
  /** Returns null once the session has ended. */
  getTokens(): TokenPair | null;
  saveTokens(tokens: TokenPair): Promise<void>;
  endSession(rejection: SessionRejection): void;
};

/** The API as one signed-in user. After that session ends, every request and response rejects. */
export type SessionApi = {
  apiUrl: string;
  client: Client;
  getAccessToken(): string | undefined;
  /** Replaces `rejectedToken` unless that has already happened. Concurrent calls share a request. */
  refreshAccessToken(rejectedToken: string | undefined): Promise<void>;
};

export function createSessionApi(connection: ApiConnection, tokenStore: TokenStore): SessionApi {
  const { apiUrl, httpAdapter } = connection;
  const anonymousClient = createApiClient(connection);
  let pendingRefresh: Promise<void> | null = null;

  function requireTokens(): TokenPair {
    const tokens = tokenStore.getTokens();
    if (!tokens) throw new CanceledError("The session has ended.");
    return tokens;
  }

  function rejectSession(rejection: SessionRejection): void {
    if (tokenStore.getTokens()) tokenStore.endSession(rejection);
  }

  async function rotateTokens(): Promise<void> {
    const body = { refreshToken: requireTokens().refreshToken };
    try {
      const response = await refreshTokens({ client: anonymousClient, body });
      requireTokens();
      await tokenStore.saveTokens(response.data);
    } catch (error) {
      if (getErrorCode(error) === "invalid_token") rejectSession("expired");
      if (getErrorCode(error) === "account_inactive") rejectSession("inactive");
      throw error;
    }
  }

  async function refreshAccessToken(rejectedToken: string | undefined): Promise<void> {
    if (requireTokens().accessToken !== rejectedToken) return;
    pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  function sendRequest(config: InternalAxiosRequestConfig) {
    config.headers.setAuthorization(`Bearer ${requireTokens().accessToken}`);
    return httpAdapter(config).finally(requireTokens);
  }

  const sendWithRefresh: AxiosAdapter = async (config) => {
    const { accessToken } = requireTokens();
    try {
      return await sendRequest(config);
    } catch (error) {
      if (getErrorStatus(error) !== 401) throw error;
      await refreshAccessToken(accessToken);
      return sendRequest(config);
    }
  };

  const client = createApiClient({ apiUrl, httpAdapter: sendWithRefresh });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorCode(error) === "account_inactive") rejectSession("inactive");
    throw error;
  });

  return {
    apiUrl,
    client,
    getAccessToken: () => tokenStore.getTokens()?.accessToken,
    refreshAccessToken,
  };
}
