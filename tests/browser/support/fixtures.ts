import { test as baseTest, expect, type ConsoleMessage } from "@playwright/test";
import type { DeviceSettings } from "../../../dev/preview/previewControls";
import { ApiInterceptor } from "./ApiInterceptor";
import { AppDriver } from "./AppDriver";
import type { ColorScheme } from "./captureScreenshots";

export { expect };

type Options = {
  colorSchemes: ColorScheme[];
  deviceSettings: Partial<DeviceSettings>;
  /** Matches the console errors that the test causes on purpose. */
  expectedError: RegExp | null;
};

/** Pass to `test.use`. Layout does not depend on the color scheme, so one is enough. */
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, colorSchemes: ["light"] };

export const EMPTY_PAGE = { items: [], nextCursor: null };

const EXPECTED_MESSAGE_PATTERNS = [
  // Chromium logs every 4xx and 5xx response, including those that the app handles.
  /^Failed to load resource/,
  // Software rendering logs this for the charts' WebGL canvases.
  /GPU stall due to ReadPixels/,
  // The bottom sheet's browser-only code logs this for every text input in a sheet.
  /^could not find scrollable ref!$/,
  // Reanimated logs this once in development when Reduce Motion is on.
  /Reduced motion setting is enabled/,
];

function isUnexpectedWarning(message: ConsoleMessage): boolean {
  return (
    ["warning", "error"].includes(message.type()) &&
    !EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
  );
}

/** Runs in a phone-sized window with Reduce Motion, and fails on any console warning or uncaught error. */
export const test = baseTest.extend<Options & { app: AppDriver; api: ApiInterceptor }>({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  contextOptions: { reducedMotion: "reduce" },
  colorSchemes: [["light", "dark"], { option: true }],
  deviceSettings: [{}, { option: true }],
  expectedError: [null, { option: true }],

  app: async ({ page, api, colorSchemes, deviceSettings, expectedError }, runTest) => {
    // The app sends these by itself, and parallel tests share one database.
    await api.replaceResponse("POST /alerts/:id/read", undefined, 204);
    await api.replaceResponse("PUT /me/location", undefined, 204);
    await page.addInitScript((value) => (window.initialDeviceSettings = value), deviceSettings);

    const warnings: string[] = [];
    page.on("pageerror", (error) => warnings.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (isUnexpectedWarning(message)) warnings.push(message.text());
    });
    await runTest(new AppDriver(page, colorSchemes));
    const unexpectedWarnings = warnings.filter((warning) => !expectedError?.test(warning));
    expect(unexpectedWarnings, "console warnings and uncaught errors").toEqual([]);
  },

  api: async ({ page }, runTest) => {
    const api = new ApiInterceptor(page);
    await runTest(api);
    await api.restoreResponses();
  },
});
