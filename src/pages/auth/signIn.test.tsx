import { screen } from "@testing-library/react-native";
import { buildAlert } from "../../../tests/support/builders/coreBuilders";
import {
  createTestApp,
  enterText,
  launchApp,
  pressControl,
} from "../../../tests/support/renderApp";

async function submitEmail(email, linkPath) {
  const { api, dependencies, user } = createTestApp();
  api.setResponse("POST /auth/start");
  api.setResponse("POST /auth/verify", { accessToken: "a", refreshToken: "r", user });
  await launchApp(dependencies, linkPath);
  await enterText("Work email", email);
  await pressControl("Send code");
  return api;
}

test("rejects a malformed address without a request", async () => {
  const api = await submitEmail("alex");

  expect(await screen.findByText("That doesn’t look like an email address")).toBeOnTheScreen();
  expect(api.listRequests("POST /auth/start")).toEqual([]);
});

test("submits a pasted code without its spaces", async () => {
  const api = await submitEmail(" alex@example.com ");

  await enterText("Six-digit code", "482 913");

  expect(api.listRequests("POST /auth/verify")).toMatchObject([
    { body: { email: "alex@example.com", code: "482913" } },
  ]);
});

test("clears a wrong code and says so", async () => {
  const api = await submitEmail("alex@example.com");
  api.setError("POST /auth/verify", 400, "invalid_code");

  await enterText("Six-digit code", "000000");

  expect(await screen.findByText("That code is wrong or has expired")).toBeOnTheScreen();
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("keeps the code after a connection failure", async () => {
  const api = await submitEmail("alex@example.com");
  api.setHandler("POST /auth/verify", () => "connectionError");

  await enterText("Six-digit code", "482913");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("482913");
});

test("sends a new code on request", async () => {
  const api = await submitEmail("alex@example.com");

  await pressControl("Send a new code");

  expect(api.listRequests("POST /auth/start")).toHaveLength(2);
});

test("opens a deep link after the sign-in that it required", async () => {
  const alert = buildAlert({ message: "Gas leak" });
  const api = await submitEmail("alex@example.com", `alerts/${alert.id}`);
  api.setResponse("GET /alerts/:id", alert);

  await enterText("Six-digit code", "482913");

  expect(await screen.findByRole("heading", { name: "Gas leak" })).toBeOnTheScreen();
});
