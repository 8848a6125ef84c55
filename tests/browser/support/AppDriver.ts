import { expect, type Locator, type Page } from "@playwright/test";
import { fetchSignInMessages } from "../../../dev/fetchSignInMessages";
import type { DeviceSettings } from "../../../dev/preview/previewControls";
import { TEST_LOGINS, type TestAccount } from "../../../dev/testLogins";
import { captureScreenshots } from "./captureScreenshots";
import { MAIL_URL, PREVIEW_URL } from "./serviceUrls";

type InputFiles = Parameters<Locator["setInputFiles"]>[0];

async function fetchLatestCode(email: string): Promise<string> {
  const messages = await fetchSignInMessages(MAIL_URL);
  return messages.find(({ to }) => to === email)?.code ?? "";
}

/** Drives the app in the browser preview. */
export class AppDriver {
  constructor(private readonly page: Page) {}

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

  /** Launches the app and signs in with the mailed code. */
  async signIn(account: TestAccount): Promise<void> {
    const email = TEST_LOGINS[account];
    const previousCode = await fetchLatestCode(email);
    await this.launch();
    await this.requestCode(account);
    await expect.poll(() => fetchLatestCode(email)).not.toBe(previousCode);

    const codeInput = this.page.getByRole("textbox", { name: "Six-digit code" });
    await codeInput.fill(await fetchLatestCode(email));
    await expect(codeInput).toHaveCount(0);
  }

  /** Writes `screenshots/<name>.light.png` and `screenshots/<name>.dark.png`. */
  captureState(name: string): Promise<void> {
    return captureScreenshots(this.page, name);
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

  /** Presses `trigger`, which opens the camera, gallery or document picker, and selects `files`. */
  async pickFiles(trigger: Locator, files: InputFiles): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), trigger.click()]);
    await chooser.setFiles(files);
  }

  /** Confirms `date`, in `YYYY-MM-DD` format, in the open date picker. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByLabel("Selected date", { exact: true }).fill(date);
    await this.page.getByRole("button", { name: "Done", exact: true }).click();
  }
}
