import { screen, waitFor } from "@testing-library/react-native";
import { fetchSignInMessages } from "../../dev/fetchSignInMessages";
import { getFreePort } from "../../dev/launcher/getFreePort";
import { startServer } from "../../dev/launcher/services";
import type { Service } from "../../dev/launcher/startService";
import { TEST_LOGINS, type TestAccount } from "../../dev/testLogins";
import { createApiClient } from "../../src/api/createApiClient";
import { startSignIn, verifyCode } from "../../src/api/generated";
import { createTestDependencies } from "./createTestDependencies";
import { nodeHttpAdapter } from "./nodeHttpAdapter";
import { enterText, launchApp, pressControl } from "./renderApp";

/** Runs the real server, on a new database with the demo data, for the tests of one file. */
export function setUpRealServer() {
  let service: Service;
  let apiUrl: string;
  let mailUrl: string;

  beforeAll(async () => {
    // Expo's `fetch` needs its native module.
    globalThis.fetch = globalThis.nodeGlobals.fetch;
    const [apiPort, mailPort] = [await getFreePort(), await getFreePort()];
    apiUrl = `http://127.0.0.1:${apiPort}`;
    mailUrl = `http://127.0.0.1:${mailPort}`;
    service = startServer({ apiPort, mailPort, isTemporary: true, isQuiet: true });
    await service.waitUntilReady();
  });
  afterAll(() => service.stop());

  const createDependencies = () => createTestDependencies({ apiUrl });

  function createClient(token?: string) {
    const client = createApiClient({ apiUrl, httpAdapter: nodeHttpAdapter });
    client.setConfig({ auth: token });
    return client;
  }

  async function receiveCode(requestCode: () => Promise<unknown>): Promise<string> {
    const previousCount = (await fetchSignInMessages(mailUrl)).length;
    await requestCode();
    return waitFor(async () => {
      const messages = await fetchSignInMessages(mailUrl);
      expect(messages).toHaveLength(previousCount + 1);
      return messages[0].code;
    });
  }

  /** Completes the Sign-in and Code entry screens of the running app. */
  async function signIn(account: TestAccount): Promise<void> {
    await enterText("Work email", TEST_LOGINS[account]);
    await enterText("Six-digit code", await receiveCode(() => pressControl("Send code")));
    await screen.findByRole("tab", { name: "Map", includeHiddenElements: true });
  }

  return {
    createDependencies,
    signIn,

    /** Starts the app on a new phone and signs in. `path` is that of a deep link. */
    async launchSignedIn(account: TestAccount, path?: string) {
      const dependencies = createDependencies();
      await launchApp(dependencies, path);
      await signIn(account);
      return dependencies;
    },

    /** Returns a client for the generated request functions, to act as another user. */
    async createUserClient(account: TestAccount) {
      const client = createClient();
      const email = TEST_LOGINS[account];
      const code = await receiveCode(() => startSignIn({ client, body: { email } }));
      return createClient((await verifyCode({ client, body: { email, code } })).data.accessToken);
    },

    async createBackOfficeClient() {
      const response = await fetch(`${mailUrl}/api-keys`, { method: "POST" });
      return createClient(await response.json());
    },
  };
}
