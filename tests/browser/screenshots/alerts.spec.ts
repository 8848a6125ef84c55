import { EMPTY_PAGE, SMALL_PHONE, test } from "../support/fixtures";

const CRITICAL_MESSAGE = /^PM2\.5 at 131/;

test("list and filters", async ({ app }) => {
  await app.signIn("supervisor", "/alerts");
  await app.waitForText("Hoist 2 inspection due");
  await app.captureState("alerts/list");

  await app.updateDevice({ isOnline: false });
  await app.captureState("alerts/offline");
  await app.updateDevice({ isOnline: true });

  await app.pressButton(/^Severity:/);
  await app.captureState("alerts/severity-filter");
  await app.selectOption("Critical");
  await app.pressButton(/^Status:/);
  await app.captureState("alerts/status-filter");
  await app.selectOption("Acknowledged");
  await app.pressButton("Site: All sites");
  await app.captureState("alerts/site-filter");
  await app.selectOption("Old Foundry Yard");
  await app.waitForText("Clear filters");
  await app.captureState("alerts/no-matches");
});

test("list states", async ({ app, api }) => {
  await api.stallResponse("GET /alerts");
  await app.signIn("worker", "/alerts");
  await app.waitForSkeleton("alerts");
  await app.captureState("alerts/loading");

  await api.failResponse("GET /alerts");
  await app.launch("/alerts");
  await app.waitForText("Couldn’t load alerts");
  await app.captureState("shared/error");

  await app.updateDevice({ isOnline: false });
  await app.launch("/alerts");
  await app.waitForText("Needs a connection");
  await app.captureState("shared/needs-connection");

  await api.replaceResponse("GET /alerts", EMPTY_PAGE);
  await api.replaceResponse("GET /alerts/unread-count", { count: 0 });
  await app.updateDevice({ isOnline: true });
  await app.waitForText("No alerts");
  await app.captureState("alerts/empty");
});

test("detail", async ({ app, page }) => {
  await app.signIn("supervisor", "/alerts");
  await page.getByText(CRITICAL_MESSAGE).click();
  await app.waitForText("View readings");
  await app.captureState("alerts/detail");
});

test("loading detail", async ({ app, api }) => {
  await api.stallResponse("GET /alerts/1");
  await app.signIn("supervisor", "/alerts/1");
  await app.waitForSkeleton("the alert");
  await app.captureState("alerts/detail-loading");
});

test("resolved and acknowledged alerts", async ({ app, page }) => {
  await app.signIn("supervisor", "/alerts");
  await app.getText(/^Resolved$/).click();
  await app.waitForText(/^Resolved by/);
  await app.captureState("alerts/resolved");

  await app.pressButton("Back");
  await app.getText(/^Acknowledged$/).click();
  await app.pressButton("Resolve");
  await page.getByRole("textbox", { name: "Note" }).fill("Inspected and back in service.");
  await app.captureState("alerts/resolve-sheet");

  await app.updateDevice({ isOnline: false });
  await app.pressButton("Resolve with this note");
  await app.waitForText("Needs a connection");
  await app.captureState("alerts/resolve-offline");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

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
    await app.signIn("supervisor", "/alerts");
    await app.waitForText(longText.message);
    await app.captureState("alerts/list-small");

    await page.getByText(longText.message).first().click();
    await app.waitForText(/^Raised/);
    await app.captureState("alerts/detail-small");
  });
});
