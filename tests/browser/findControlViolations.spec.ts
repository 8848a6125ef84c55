import { expect, test } from "@playwright/test";
import { findControlViolations } from "./support/findControlViolations";

const CASES = [
  { defect: "no role", attributes: 'aria-label="Save" data-hit-slop="4"', expected: "has no role" },
  { defect: "no name", attributes: 'role="button" data-hit-slop="4"', expected: "has no name" },
  { defect: "a small target", attributes: 'role="button" aria-label="Save"', expected: "40 × 40" },
];

for (const { defect, attributes, expected } of CASES) {
  test(`reports a control with ${defect}`, async ({ page }) => {
    await page.setContent(`<div tabindex="0" style="width: 40px; height: 40px" ${attributes}>`);

    const violations = await page.evaluate(findControlViolations, 48);

    expect(violations).toEqual([expect.stringContaining(expected)]);
  });
}
