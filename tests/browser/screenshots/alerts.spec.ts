import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

const CRITICAL_MESSAGE = /^PM2\.5 at 131/;

test("list and filters", async ({ app, page }) => {
  await app.signIn("supervisor");
  await page.getByRole("tab", { name: /^Alerts/ }).click();
  await expect(page.getByText("Hoist 2 inspection due")).toBeVisible();
  await app.captureState("alerts/list");

  await app.updateDevice({ isOnline: false });
  await app.captureState("alerts/offline");
  await app.updateDevice({ isOnline: true });

  await page.getByRole("button", { name: "Site: All sites" }).click();
  await app.captureState("alerts/site-filter");
  await page.getByRole("radio", { name: "Old Foundry Yard" }).click();
  await expect(page.getByText("Clear filters")).toBeVisible();
  await app.captureState("alerts/no-matches");
});

test("list states", async ({ app, api, page }) => {
  await api.stallResponse("GET /alerts");
  await app.signIn("worker");
  await app.launch("/alerts");
  await expect(page.getByLabel("Loading alerts")).toBeVisible();
  await app.captureState("alerts/loading");

  await api.failResponse("GET /alerts");
  await app.launch("/alerts");
  await expect(page.getByText("Couldn’t load alerts")).toBeVisible();
  await app.captureState("shared/error");

  await app.updateDevice({ isOnline: false });
  await app.launch("/alerts");
  await expect(page.getByText("Needs a connection")).toBeVisible();
  await app.captureState("shared/needs-connection");

  await api.replaceResponse("GET /alerts", { items: [], nextCursor: null });
  await api.replaceResponse("GET /alerts/unread-count", { count: 0 });
  await app.updateDevice({ isOnline: true });
  await expect(page.getByText("No alerts")).toBeVisible();
  await app.captureState("alerts/empty");
});

test("detail", async ({ app, page }) => {
  await app.signIn("supervisor");
  await app.launch("/alerts");
  await page.getByText(CRITICAL_MESSAGE).click();
  await expect(page.getByText("View readings")).toBeVisible();
  await app.captureState("alerts/detail");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByText(/^Water is off/).click();
  await page.getByRole("button", { name: "Acknowledge", exact: true }).click();
  await page.getByRole("button", { name: "Resolve", exact: true }).click();
  await page
    .getByRole("textbox", { name: "Note" })
    .fill("Pipe work finished and the water is back on.");
  await app.captureState("alerts/resolve-sheet");

  await page.getByRole("button", { name: "Resolve with this note" }).click();
  await expect(page.getByText(/^Resolved by/)).toBeVisible();
  await app.captureState("alerts/resolved");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("long text", async ({ app, api, page }) => {
    const longText = {
      siteName: "Kalasatama Northern Logistics Terminal and Pedestrian Bridge, Phase 2",
      message:
        "Tower crane 3 anemometer and overload cut-out both report faults; all lifting is suspended until the inspection is complete",
    };
    await api.transformResponse("GET /alerts", ({ items }) => ({
      items: items.map((alert) => ({ ...alert, ...longText })),
      nextCursor: null,
    }));
    await api.transformResponse("GET /alerts/:id", (alert) => ({ ...alert, ...longText }));
    await app.signIn("supervisor");
    await app.launch("/alerts");
    await expect(page.getByText(longText.message).first()).toBeVisible();
    await app.captureState("alerts/list-small");

    await page.getByText(longText.message).first().click();
    await expect(page.getByText(/^Raised/)).toBeVisible();
    await app.captureState("alerts/detail-small");
  });
});
