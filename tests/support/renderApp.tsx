import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "../../App";
import type { Profile, SiteResponse } from "../../src/api/generated";
import { writeStoredSession } from "../../src/auth/sessionStorage";
import { buildProfile } from "./builders/coreBuilders";
import { createTestDependencies, type TestDependencies } from "./createTestDependencies";
import { createFakeApi } from "./fakes/fakeApi";
import { createFakeSocketServer } from "./fakes/fakeSocketServer";

/** Starts the app, from the deep link `sitewarden://<path>` if `path` is given. */
export async function launchApp(dependencies: TestDependencies, path?: string): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `sitewarden://${path}` : null);
  render(<App dependencies={dependencies} />);
  await act(async () => {});
}

export async function restartApp(dependencies: TestDependencies, path?: string): Promise<void> {
  await screen.unmountAsync();
  await launchApp(dependencies, path);
}

type Options = { user?: Profile; sites?: SiteResponse[] };

/** Creates a phone that talks to a scripted server. Script `api`, then call `launchSignedIn`. */
export function createTestApp({ user = buildProfile(), sites = [] }: Options = {}) {
  const api = createFakeApi();
  api.setResponse("GET /me", user);
  api.setResponse("GET /sites", { items: sites });
  const socketServer = createFakeSocketServer();
  const dependencies = createTestDependencies({
    httpAdapter: api.adapter,
    createSocket: socketServer.createSocket,
  });

  async function launchSignedIn(path?: string): Promise<void> {
    const tokens = { accessToken: "access-1", refreshToken: "refresh-1" };
    await writeStoredSession(dependencies.secureStorage, { user, tokens });
    await launchApp(dependencies, path);
  }

  return { api, socketServer, dependencies, user, launchSignedIn };
}

export async function setOnline(dependencies: TestDependencies, isOnline: boolean): Promise<void> {
  await act(async () => dependencies.network.setOnline(isOnline));
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  // Between an awaited query and a press, a list could unmount or recycle the control.
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
  await act(async () => {});
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
