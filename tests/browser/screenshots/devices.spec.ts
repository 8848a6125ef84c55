import type { Page } from "@playwright/test";
import type { DeviceResponse, HandoverResponse } from "../../../src/api/generated";
import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

const EMPTY_PAGE = { items: [], nextCursor: null };
const ZERO_COUNTS = { available: 0, issued: 0, repair: 0, retired: 0 };
const SECTIONS = [
  { tab: "My devices", name: "mine", subject: "your devices", emptyTitle: "No devices with you" },
  { tab: "Requests", name: "requests", subject: "requests", emptyTitle: "No requests" },
  { tab: "Inventory", name: "inventory", subject: "the inventory", emptyTitle: "No devices yet" },
];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();
const selectTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
const waitForText = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test("worker", async ({ app, page }) => {
  await app.signIn("worker");
  await app.launch("/devices");
  await waitForText(page, "Waiting for you");
  await app.captureState("devices/mine");

  await pressButton(page, /^Request handover/);
  await pressButton(page, /^Device:/);
  await app.captureState("devices/device-picker");
  await page.getByRole("radio", { name: "Tying tool" }).click();
  await pressButton(page, /^Recipient:/);
  await page.getByRole("searchbox").fill("max");
  await pressButton(page, /^Max Mortar/);
  await page.getByLabel("Reason").fill("Max is finishing the level 6 slab edge.");
  await pressButton(page, "Send request");
  await waitForText(page, "A request is already pending");
  await app.captureState("devices/request-conflict");
});

test("requests and inventory", async ({ app, page }) => {
  await app.signIn("storekeeper");
  await app.launch("/devices?section=requests");
  await waitForText(page, "Incoming");
  await app.captureState("devices/requests");
  await page.getByText("Incoming").hover();
  await page.mouse.wheel(0, 560);
  await app.captureState("devices/requests-decided");

  await selectTab(page, "Inventory");
  await waitForText(page, "SW-0012");
  await app.captureState("devices/inventory");
  await app.updateDevice({ isOnline: false });
  await app.captureState("devices/inventory-offline");
  await app.updateDevice({ isOnline: true });
  await page.getByRole("searchbox").fill("excavator");
  await waitForText(page, "No matching devices");
  await app.captureState("devices/inventory-no-matches");

  await pressButton(page, "Add device");
  await page.getByRole("textbox", { name: "Asset tag" }).fill("SW-0142");
  await pressButton(page, "Power tool");
  await page.getByLabel("Name", { exact: true }).fill("Plate compactor");
  await pressButton(page, "Save device");
  await waitForText(page, "This asset tag is already in use");
  await app.captureState("devices/form");
});

test("detail and its sheets", async ({ app, page }) => {
  async function openDevice(assetTag: string): Promise<void> {
    await app.launch("/devices?section=inventory");
    await page.getByRole("searchbox").fill(assetTag);
    await expect(page.getByRole("button", { name: /SW-/ })).toHaveCount(1);
    await pressButton(page, new RegExp(assetTag));
  }
  await app.signIn("storekeeper");
  await openDevice("SW-0142");
  await waitForText(page, "Handed to Max Mortar");
  await app.captureState("devices/detail");
  await pressButton(page, "Return");
  await page.getByRole("radio", { name: "Damaged" }).click();
  await app.captureState("devices/return");

  await openDevice("SW-0174");
  await waitForText(page, "Never issued");
  await pressButton(page, "More actions");
  await app.captureState("devices/menu");
  await pressButton(page, /^Delete/);
  await app.captureState("devices/delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Issue");
  await waitForText(page, "Steel fixer");
  await app.captureState("devices/issue");
});

test("scanner", async ({ app, page }) => {
  await app.signIn("storekeeper");
  await app.launch("/scanner");
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await app.scanBarcode("SW-9999");
  await waitForText(page, "No device with this tag");
  await app.captureState("devices/scanner-unknown");
  await app.scanBarcode("SW-0219");
  await waitForText(page, "Cordless breaker");
  await app.captureState("devices/scanner");

  await pressButton(page, /^Issue several devices/);
  await waitForText(page, "Amir Hadi");
  await app.captureState("devices/scanner-person-picker");
  await pressButton(page, /^Amir Hadi/);
  await waitForText(page, "Issue to Amir Hadi");
  await app.captureState("devices/scanner-queue");

  await app.updateDevice({ cameraPermission: "blocked" });
  await app.launch("/scanner");
  await waitForText(page, "Open Settings");
  await app.captureState("devices/scanner-denied");
  await pressButton(page, "Type the asset tag");
  await app.captureState("devices/scanner-typing");
});

test("loading states", async ({ app, api, page }) => {
  // Pulsing skeletons never yield a stable frame, so each capture takes its maximum time.
  test.slow();
  await api.stallResponse("GET /devices");
  await api.stallResponse("GET /devices/:id");
  await api.stallResponse("GET /handovers");
  await app.signIn("storekeeper");
  await app.launch("/devices/1");
  await expect(page.getByLabel("Loading the device")).toBeVisible();
  await app.captureState("devices/detail-loading");
  for (const { name, subject } of SECTIONS) {
    // A stalled request times out, so each section starts its own.
    await app.launch(`/devices?section=${name}`);
    await expect(page.getByLabel(`Loading ${subject}`)).toBeVisible();
    await app.captureState(`devices/${name}-loading`);
  }
});

test("empty sections", async ({ app, api, page }) => {
  await api.replaceResponse("GET /devices", EMPTY_PAGE);
  await api.replaceResponse("GET /devices/counts", ZERO_COUNTS);
  await api.replaceResponse("GET /handovers", EMPTY_PAGE);
  await api.replaceResponse("GET /handovers/pending-count", { count: 0 });
  await app.signIn("storekeeper");
  await app.launch("/devices");
  for (const { tab, name, emptyTitle } of SECTIONS) {
    await selectTab(page, tab);
    await waitForText(page, emptyTitle);
    await app.captureState(`devices/${name}-empty`);
  }
});

test("equipment", async ({ app, api, page }) => {
  const sitesResponse = page.waitForResponse(/\/sites$/);
  await api.stallResponse("GET /sites/:id/equipment");
  await app.signIn("supervisor");
  const { items: sites } = await (await sitesResponse).json();
  const getPath = (siteName: string) =>
    `/sites/${sites.find(({ name }: { name: string }) => name === siteName).id}/equipment`;
  await app.launch(getPath("Harbour Point Tower"));
  await expect(page.getByLabel("Loading equipment")).toBeVisible();
  await app.captureState("devices/equipment-loading");

  await api.restoreResponses();
  await app.launch(getPath("Harbour Point Tower"));
  await waitForText(page, "SW-0012");
  await app.captureState("devices/equipment");

  await api.replaceResponse("GET /sites/:id/equipment", { ...EMPTY_PAGE, counts: ZERO_COUNTS });
  await app.launch(getPath("Harbour Point Tower"));
  await waitForText(page, "No equipment on this site");
  await app.captureState("devices/equipment-empty");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("long text", async ({ app, api, page }) => {
    const name = "Self-levelling rotary laser with tripod, receiver and grade rod";
    const displayName = "Maria-Aleksandra Väyrynen-Featherstonehaugh";
    const lengthenDevice = (device: DeviceResponse) => ({
      ...device,
      name,
      serial: "RL-77410-2026-EU-000000418",
      holderName: device.holderName && displayName,
    });
    await api.transformResponse("GET /devices/:id", lengthenDevice);
    await api.transformResponse<{ items: DeviceResponse[] }>("GET /devices", (body) => ({
      ...body,
      items: body.items.map(lengthenDevice),
    }));
    await api.transformResponse<{ items: HandoverResponse[] }>("GET /handovers", (body) => ({
      ...body,
      items: body.items.map((item) => ({ ...item, toUser: { ...item.toUser, displayName } })),
    }));
    const counts = { available: 18_420, issued: 29_950, repair: 1_110, retired: 520 };
    await api.replaceResponse("GET /devices/counts", counts);
    await app.signIn("storekeeper");

    await app.launch("/devices?section=requests");
    await waitForText(page, displayName);
    await app.captureState("devices/requests-small");
    await selectTab(page, "Inventory");
    await waitForText(page, name);
    await app.captureState("devices/inventory-small");
    await page.getByText(name).first().click();
    await waitForText(page, "Serial number");
    await app.captureState("devices/detail-small");

    await app.launch("/scanner");
    await expect(page.getByTestId("scanner-view")).toBeVisible();
    await app.scanBarcode("SW-0219");
    await waitForText(page, name);
    await app.captureState("devices/scanner-small");
  });
});
