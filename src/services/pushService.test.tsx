import { act, screen, waitFor } from "@testing-library/react-native";
import { FAKE_PUSH_TOKEN } from "../../dev/fakePush";
import { createTestApp, setOnline } from "../../tests/support/renderApp";
import { REGISTRATION_RETRY_DELAY_MS } from "./pushService";

afterEach(() => jest.useRealTimers());

const listSentTokens = (api) => api.listRequests("PATCH /me").map(({ body }) => body.pushToken);

test("sends the token once the phone is online", async () => {
  const { api, dependencies, launchSignedIn } = createTestApp();
  await setOnline(dependencies, false);
  await launchSignedIn("alerts");

  await setOnline(dependencies, true);

  await waitFor(() => expect(listSentTokens(api)).toEqual([FAKE_PUSH_TOKEN]));
});

test("sends nothing if the phone has no token", async () => {
  const { api, dependencies, launchSignedIn } = createTestApp();
  const register = jest.spyOn(dependencies.push, "register").mockResolvedValue(null);

  await launchSignedIn("alerts");

  await waitFor(() => expect(register).toHaveBeenCalled());
  expect(listSentTokens(api)).toEqual([]);
});

test("sends the token again after a 503 response", async () => {
  jest.useFakeTimers();
  const { api, launchSignedIn } = createTestApp();
  api.setError("PATCH /me", 503);
  await launchSignedIn();
  await screen.findByRole("tab", { name: "Map" });

  await act(async () => jest.advanceTimersByTime(REGISTRATION_RETRY_DELAY_MS));

  expect(listSentTokens(api)).toEqual([FAKE_PUSH_TOKEN, FAKE_PUSH_TOKEN]);
});
