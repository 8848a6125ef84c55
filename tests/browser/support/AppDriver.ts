import { expect, type Locator, type Page } from "@playwright/test";
import type { DeviceSettings } from "../../../dev/preview/previewControls";
import { TEST_LOGINS, type TestAccount } from "../../../dev/testLogins";
import type { SiteResponse } from "../../../src/api/generated";
import { MIN_TOUCH_TARGET } from "../../../src/theme/layout";
import { captureScreenshots, type ColorScheme } from "./captureScreenshots";
import { findControlViolations } from "./findControlViolations";
import { API_URL, PREVIEW_URL } from "./serviceUrls";
import { createSession } from "./signIn";

type InputFiles = Parameters<Locator["setInputFiles"]>[0];

/** Drives the app in the browser preview. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private colorSchemes: ColorScheme[],
  ) {}

  /** Starts or restarts the app. `path` is the path of a deep link. */
  async launch(path = "/"): Promise<void> {
    await this.page.goto(PREVIEW_URL + path);
    await this.page.waitForFunction(() => "previewControls" in window);
  }

  /** Submits the account's address on the Sign-in screen. */
  async requestCode(account: TestAccount): Promise<void> {
    await this.page.getByRole("textbox", { name: "Work email" }).fill(TEST_LOGINS[account]);
    await this.page.getByRole("button", { name: "Send code" }).click();
  }

  /** Signs in through the API and launches the app at `path`. */
  async signIn(account: TestAccount, path = "/"): Promise<void> {
    await this.injectSession(account);
    await this.launch(path);
  }

  /** Signs in and launches the app at `subpath` of the named site. Returns the site's path. */
  async signInAtSite(account: TestAccount, subpath: string, siteName = "Harbour Point Tower") {
    const { tokens } = await this.injectSession(account);
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const response = await this.page.request.get(`${API_URL}/sites`, { headers });
    const sites: SiteResponse[] = (await response.json()).items;
    const sitePath = `/sites/${sites.find(({ name }) => name === siteName)?.id}`;
    await this.launch(`${sitePath}/${subpath}`);
    return sitePath;
  }

  /** Presses the last match, which is the one in the topmost sheet. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).last().click();
  }

  selectTab(name: string | RegExp): Promise<void> {
    return this.page.getByRole("tab", { name }).click();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole("radio", { name }).click();
  }

  /** Ignores the hidden screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return expect(this.getText(text)).toBeVisible();
  }

  waitForSkeleton(subject: string): Promise<void> {
    return expect(this.page.getByRole("progressbar", { name: `Loading ${subject}` })).toBeVisible();
  }

  waitUntilLoaded(): Promise<void> {
    return expect(this.page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
  }

  /** Scrolls `text` to the top of its scroll view. */
  scrollToText(text: string | RegExp): Promise<void> {
    return this.getText(text).evaluate((element) => element.scrollIntoView());
  }

  /** Writes `screenshots/<name>.<color scheme>.png` and checks the accessibility of each control. */
  async captureState(name: string): Promise<void> {
    await captureScreenshots(this.page, name, this.colorSchemes);
    // The next capture starts in the current color scheme, which saves rendering the app again.
    this.colorSchemes = this.colorSchemes.toReversed();
    const violations = await this.page.evaluate(findControlViolations, MIN_TOUCH_TARGET);
    expect.soft(violations, `controls of ${name}`).toEqual([]);
  }

  /** Changes connectivity or permissions. The settings persist when the app restarts. */
  updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.updateSettings(value), changes);
  }

  scanBarcode(barcode: string): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.emitScan(value), barcode);
  }

  openPush(alertId: string): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.emitPushOpen(value), alertId);
  }

  /** Presses a button that opens the camera, gallery or document picker, and selects `files`. */
  async pickFiles(buttonName: string, files: InputFiles): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  /** Confirms `date`, in `YYYY-MM-DD` format, in the open date picker. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByLabel("Selected date", { exact: true }).fill(date);
    await this.pressButton("Done");
  }

  private async injectSession(account: TestAccount) {
    const session = await createSession(this.page.request, TEST_LOGINS[account]);
    await this.page.addInitScript((value) => (window.initialSession = value), session);
    return session;
  }
}
