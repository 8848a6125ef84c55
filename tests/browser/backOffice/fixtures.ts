import { test as baseTest, expect, type Page } from "@playwright/test";
import administrators from "../../../dev/demo-data/administrators.json";
import { getFreePort } from "../../../dev/launcher/getFreePort";
import { startServer } from "../../../dev/launcher/services";

export { expect };

/** Starts signed in, and fails on any script error or Content Security Policy violation. */
export const test = baseTest.extend<object, { isServerQuiet: boolean; serverUrl: string }>({
  viewport: { width: 1360, height: 860 },

  isServerQuiet: [true, { scope: "worker", option: true }],

  serverUrl: [
    async ({ isServerQuiet }, runTests) => {
      const [apiPort, mailPort] = await Promise.all([getFreePort(), getFreePort()]);
      const server = startServer({ apiPort, mailPort, isQuiet: isServerQuiet, isTemporary: true });
      await server.waitUntilReady();
      await runTests(`http://127.0.0.1:${apiPort}`);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ serverUrl }, runTest) => runTest(serverUrl),

  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) errors.push(message.text());
    });
    await page.goto("/admin");
    await signIn(page, administrators[0]!);
    await expect(page.getByRole("heading", { name: "Overview" })).toBeVisible();
    await runTest(page);
    expect(errors, "script errors and policy violations").toEqual([]);
  },
});

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function pickOption(page: Page, label: string, optionName: string): Promise<void> {
  await page
    .getByRole("combobox", { name: label, expanded: false })
    .and(page.locator("span"))
    .click();
  await page.keyboard.type(optionName);
  await page.getByRole("option", { name: optionName }).click();
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function followLinks(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole("link", { name }).first().click();
    await page.waitForLoadState();
  }
}

async function signIn(page: Page, credentials: { email: string; password: string }): Promise<void> {
  await fillFields(page, { Email: credentials.email, Password: credentials.password });
  await clickButton(page, "Sign in");
}
