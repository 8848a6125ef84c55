import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";

const chromiumPath = execSync("command -v chromium || command -v chromium-browser")
  .toString()
  .trim();

export default defineConfig({
  globalSetup: "./tests/browser/support/globalSetup.ts",
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath },
    locale: "en-GB",
    timezoneId: "Europe/Helsinki",
  },
  projects: [
    { name: "browser", testDir: "tests/browser", testIgnore: "**/screenshots/*", workers: 1 },
    { name: "screenshots", testDir: "tests/browser/screenshots", fullyParallel: true },
  ],
});
