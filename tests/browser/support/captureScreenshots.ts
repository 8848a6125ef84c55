import { expect, type Page } from "@playwright/test";
import { join } from "node:path";

export type ColorScheme = "light" | "dark";

const OUTPUT_DIRECTORY = join(__dirname, "../../../screenshots");
const IDLE_FRAME_COUNT = 10;

/** Runs in the page. Counts the DOM mutations during the next `frameCount` frames. */
async function countMutations(frameCount: number): Promise<number> {
  let mutationCount = 0;
  const observer = new MutationObserver((records) => (mutationCount += records.length));
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  observer.disconnect();
  return mutationCount;
}

export async function captureScreenshots(page: Page, name: string, colorSchemes: ColorScheme[]) {
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => page.evaluate(countMutations, IDLE_FRAME_COUNT), {
        message: `${name} stops changing with Reduce Motion`,
        intervals: [0],
      })
      .toBe(0);
    const path = join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`);
    await page.screenshot({ path, animations: "disabled" });
  }
}
