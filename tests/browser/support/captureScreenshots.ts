import type { Page } from "@playwright/test";
import { join } from "node:path";

const OUTPUT_DIRECTORY = join(__dirname, "../../../screenshots");
const FRAME_INTERVAL_MS = 200;
/** Bounds the wait on a screen that never stops moving, such as one with a spinner. */
const MAX_FRAME_COUNT = 10;

/** Overwrites `path` until two consecutive frames are identical. */
async function captureStableFrame(page: Page, path: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path, animations: "disabled" });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

export async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await captureStableFrame(page, join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`));
  }
  await page.emulateMedia({ colorScheme: "light" });
}
