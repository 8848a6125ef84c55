import { test as baseTest, expect, type ConsoleMessage } from "@playwright/test";
import { ApiInterceptor } from "./ApiInterceptor";
import { AppDriver } from "./AppDriver";

export { expect };

/** Pass to `test.use({ viewport })`. */
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const EXPECTED_MESSAGE_PATTERNS = [
  // Chromium logs every 4xx and 5xx response, including those that the app handles.
  /^Failed to load resource/,
  // Software rendering logs this for the charts' WebGL canvases.
  /GPU stall due to ReadPixels/,
  // The bottom sheet's browser-only code logs this for every text input in a sheet.
  /^could not find scrollable ref!$/,
];

function isUnexpectedWarning(message: ConsoleMessage): boolean {
  return (
    ["warning", "error"].includes(message.type()) &&
    !EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
  );
}

/** Runs in a phone-sized window, and fails on any console warning or uncaught error. */
export const test = baseTest.extend<{ app: AppDriver; api: ApiInterceptor }>({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,

  app: async ({ page }, runTest) => {
    const warnings: string[] = [];
    page.on("pageerror", (error) => warnings.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (isUnexpectedWarning(message)) warnings.push(message.text());
    });
    await runTest(new AppDriver(page));
    expect(warnings, "console warnings and uncaught errors").toEqual([]);
  },

  api: async ({ page }, runTest) => {
    const api = new ApiInterceptor(page);
    await runTest(api);
    await api.restoreResponses();
  },
});
