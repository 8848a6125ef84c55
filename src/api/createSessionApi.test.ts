import { isCancel } from "axios";
import { createFakeApi } from "../../tests/support/fakes/fakeApi";
import { createSessionApi } from "./createSessionApi";
import { listSites } from "./generated";

const NEW_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

/** The session starts with an access token that the server rejects. */
function createExpiredSession() {
  const server = createFakeApi();
  server.setResponse("POST /auth/refresh", NEW_TOKENS);
  server.setHandler("GET /sites", ({ authorization }) =>
    authorization === "Bearer access-2" ? { body: { items: [] } } : { status: 401 },
  );
  const store = { tokens: { accessToken: "access-1", refreshToken: "refresh-1" }, rejection: null };
  const { client } = createSessionApi(
    { apiUrl: "http://api.invalid", httpAdapter: server.adapter },
    {
      getTokens: () => store.tokens,
      saveTokens: async (tokens) => void (store.tokens = tokens),
      endSession: (rejection) => Object.assign(store, { tokens: null, rejection }),
    },
  );
  return { server, store, sendRequest: () => listSites({ client }) };
}

test("five parallel 401 responses cause one refresh and five successes", async () => {
  const { server, sendRequest } = createExpiredSession();

  const responses = await Promise.all(Array.from({ length: 5 }, sendRequest));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a request that gets 401 again is not retried a second time", async () => {
  const { server, sendRequest } = createExpiredSession();
  server.setError("GET /sites", 401, "invalid_token");

  await expect(sendRequest()).rejects.toThrow();

  expect(server.listRequests("GET /sites")).toHaveLength(2);
});

test("the session continues after a lost refresh response", async () => {
  const { server, store, sendRequest } = createExpiredSession();
  server.setHandler("POST /auth/refresh", () => "connectionError");
  await expect(sendRequest()).rejects.toThrow();

  server.setResponse("POST /auth/refresh", NEW_TOKENS);
  await sendRequest();

  expect(store.tokens).toEqual(NEW_TOKENS);
});

test.each([
  [401, "invalid_token", "expired"],
  [403, "account_inactive", "inactive"],
  [403, "blocked_by_proxy", null],
  [503, "service_unavailable", null],
])("a refresh response of %d %s sets the rejection to %s", async (status, code, expected) => {
  const { server, store, sendRequest } = createExpiredSession();
  server.setError("POST /auth/refresh", status, code);

  await expect(sendRequest()).rejects.toThrow();

  expect(store.rejection).toBe(expected);
});

test("account_inactive on any request ends the session", async () => {
  const { server, store, sendRequest } = createExpiredSession();
  server.setError("GET /sites", 403, "account_inactive");

  await expect(sendRequest()).rejects.toThrow();

  expect(store.rejection).toBe("inactive");
});

test("a refresh that completes after sign-out stores no tokens", async () => {
  const { server, store, sendRequest } = createExpiredSession();
  server.setHandler("POST /auth/refresh", () => {
    store.tokens = null;
    return { body: NEW_TOKENS };
  });

  expect(await sendRequest().catch(isCancel)).toBe(true);
  expect(store.tokens).toBeNull();
});
