import type { Page } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

/** An element that is laid out and then changes state passes through no more styles than this. */
const MAX_STATIC_STYLE_COUNT = 4;

/** Runs in the page. Returns a live map of the positions, sizes and opacities of each element. */
function recordStyles() {
  const stylesByElement = new Map<Node, Set<string>>();
  new MutationObserver((records) => {
    for (const { target } of records) {
      const { transform, opacity, left, width, height } = (target as HTMLElement).style;
      const styles = stylesByElement.get(target) ?? new Set();
      stylesByElement.set(target, styles.add([transform, opacity, left, width, height].join()));
    }
  }).observe(document, { subtree: true, attributeFilter: ["style"] });
  return stylesByElement;
}

/** Triggers the press, tab indicator, skeleton, fade-in, bar and sheet animations. */
async function listAnimations(app: AppDriver, page: Page): Promise<string[][]> {
  await app.signIn("supervisor", "/alerts");
  const recording = await page.evaluateHandle(recordStyles);
  await app.selectTab("Hours");
  await app.selectTab("Statistics");
  await app.waitForText("Headcount by trade");
  await app.pressButton(/^Period: /);
  await app.selectOption("30 days");
  const styleLists = await recording.evaluate((map) => [...map.values()].map((set) => [...set]));
  return styleLists.filter((styles) => styles.length > MAX_STATIC_STYLE_COUNT);
}

test("no element is animated with Reduce Motion", async ({ app, page }) => {
  expect(await listAnimations(app, page)).toEqual([]);
});

test("elements are animated without Reduce Motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });

  expect(await listAnimations(app, page)).not.toEqual([]);
});
