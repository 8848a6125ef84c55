import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

/** Signs in and returns the deep link path of the named site. */
async function signInAndGetSitePath({ app, page }, account, siteName) {
  const sitesResponse = page.waitForResponse(/\/sites$/);
  await app.signIn(account);
  const { items } = await (await sitesResponse).json();
  return `/sites/${items.find(({ name }) => name === siteName).id}`;
}

/** Shows the latest day that has a demo entry, which Sundays lack. */
async function showDiaryEntry(page) {
  await expect(page.getByText(/^(Work done|No diary for this date)$/)).toBeVisible();
  if (await page.getByText("No diary for this date").isVisible()) {
    await page.getByRole("button", { name: "Previous day" }).click();
  }
  await expect(page.getByText("Work done")).toBeVisible();
}

test("overview and diary", async ({ app, api, page }) => {
  await app.launch(await signInAndGetSitePath({ app, page }, "supervisor", "Harbour Point Tower"));
  await expect(page.getByText("Open alerts", { exact: true })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
  await app.captureState("site/overview");

  await page.getByRole("tab", { name: "Diary" }).click();
  await showDiaryEntry(page);
  await app.captureState("diary/entry");

  await page.getByRole("button", { name: /choose a date/ }).click();
  await app.pickDate("2020-05-13");
  await expect(page.getByText("No diary for this date")).toBeVisible();
  await app.captureState("diary/empty");

  await api.stallResponse("GET /sites/:id/diary");
  await page.getByRole("button", { name: "Previous day" }).click();
  await app.captureState("diary/loading");
});

test("overview without alerts", async ({ app, page }) => {
  await app.launch(await signInAndGetSitePath({ app, page }, "storekeeper", "Eastgate School"));
  await expect(page.getByRole("heading", { name: "No open alerts" })).toBeVisible();
  await app.captureState("site/overview-empty");
});

test("restricted deep link", async ({ app, page }) => {
  const sitePath = await signInAndGetSitePath({ app, page }, "worker", "Harbour Point Tower");
  await app.launch(`${sitePath}/diary`);
  await expect(page.getByText("Not available for your role")).toBeVisible();
  await app.captureState("shared/restricted");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("overview and diary", async ({ app, page }) => {
    await app.launch(await signInAndGetSitePath({ app, page }, "supervisor", "Millbrook Bridge"));
    await expect(page.getByText("Hoist 2 inspection due")).toBeVisible();
    await app.captureState("site/overview-small");

    await page.getByRole("tab", { name: "Diary" }).click();
    await showDiaryEntry(page);
    await app.captureState("diary/entry-small");
  });
});
