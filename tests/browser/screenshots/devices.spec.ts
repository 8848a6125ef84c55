import type { DeviceResponse, HandoverResponse } from "../../../src/api/generated";
import { EMPTY_PAGE, expect, SMALL_PHONE, test } from "../support/fixtures";

const ZERO_COUNTS = { available: 0, issued: 0, repair: 0, retired: 0 };
const SECTIONS = [
  { tab: "My devices", name: "mine", subject: "your devices", emptyTitle: "No devices with you" },
  { tab: "Requests", name: "requests", subject: "requests", emptyTitle: "No requests" },
  { tab: "Inventory", name: "inventory", subject: "the inventory", emptyTitle: "No devices yet" },
];

test("worker", async ({ app, page }) => {
  await app.signIn("worker", "/devices");
  await app.waitForText("Waiting for you");
  await app.captureState("devices/mine");

  await app.pressButton(/^Request handover/);
  await app.pressButton(/^Device:/);
  await app.captureState("devices/device-picker");
  await app.selectOption("Tying tool");
  await app.pressButton(/^Recipient:/);
  await app.waitForText("Amir Hadi");
  await app.captureState("devices/recipient-picker");
  await page.getByRole("searchbox").fill("max");
  await app.pressButton(/^Max Mortar/);
  await page.getByLabel("Reason").fill("Max is finishing the level 6 slab edge.");
  await app.pressButton("Send request");
  await app.waitForText("A request is already pending");
  await app.captureState("devices/request-conflict");
});

test("requests and inventory", async ({ app, page }) => {
  await app.signIn("storekeeper", "/devices?section=requests");
  await app.waitForText("Incoming");
  await app.captureState("devices/requests");
  await page.getByText("Incoming").hover();
  await page.mouse.wheel(0, 560);
  await app.captureState("devices/requests-decided");

  await app.selectTab("Inventory");
  await app.waitForText("SW-0012");
  await app.captureState("devices/inventory");
  await app.updateDevice({ isOnline: false });
  await app.captureState("devices/inventory-offline");
  await app.updateDevice({ isOnline: true });
  await page.getByRole("searchbox").fill("excavator");
  await app.waitForText("No matching devices");
  await app.captureState("devices/inventory-no-matches");

  await app.pressButton("Add device");
  await page.getByRole("textbox", { name: "Asset tag" }).fill("SW-0142");
  await app.pressButton("Power tool");
  await page.getByLabel("Name", { exact: true }).fill("Plate compactor");
  await app.pressButton("Save device");
  await app.waitForText("This asset tag is already in use");
  await app.captureState("devices/form");
  await app.pressButton("Scan the asset tag");
  await app.captureState("devices/form-scanner");
});

test("detail and its sheets", async ({ app, page }) => {
  async function openDevice(assetTag: string): Promise<void> {
    await page.getByRole("searchbox").fill(assetTag);
    await expect(page.getByRole("button", { name: /SW-/ })).toHaveCount(1);
    await app.pressButton(new RegExp(assetTag));
  }
  await app.signIn("storekeeper", "/devices?section=inventory");
  await openDevice("SW-0142");
  await app.waitForText("Handed to Max Mortar");
  await app.captureState("devices/detail");
  await app.pressButton("Return");
  await app.selectOption("Damaged");
  await app.captureState("devices/return");
  await app.pressButton("Close");
  await app.pressButton(/^Edit/);
  await app.captureState("devices/edit");
  await app.pressButton("Close");
  await app.pressButton("Back");

  await openDevice("SW-0174");
  await app.waitForText("Never issued");
  await app.pressButton("More actions");
  await app.captureState("devices/menu");
  await app.pressButton(/^Delete/);
  await app.captureState("devices/delete");
  await app.pressButton("Cancel");
  await app.pressButton("Issue");
  await app.waitForText("Steel fixer");
  await app.captureState("devices/issue");
});

test("scanner", async ({ app, page }) => {
  await app.signIn("storekeeper", "/scanner");
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await app.scanBarcode("SW-9999");
  await app.waitForText("No device with this tag");
  await app.captureState("devices/scanner-unknown");
  await app.scanBarcode("SW-0219");
  await app.waitForText("Cordless breaker");
  await app.captureState("devices/scanner");

  await app.pressButton(/^Issue several devices/);
  await app.waitForText("Amir Hadi");
  await app.captureState("devices/scanner-person-picker");
  await app.pressButton(/^Amir Hadi/);
  await app.waitForText("Issue to Amir Hadi");
  await app.captureState("devices/scanner-queue");

  await app.updateDevice({ cameraPermission: "blocked" });
  await app.launch("/scanner");
  await app.waitForText("Open Settings");
  await app.captureState("devices/scanner-denied");
  await app.pressButton("Type the asset tag");
  await app.captureState("devices/scanner-typing");
});

test("loading states", async ({ app, api }) => {
  await api.stallResponse("GET /devices");
  await api.stallResponse("GET /devices/:id");
  await api.stallResponse("GET /handovers");
  await app.signIn("storekeeper", "/devices/1");
  await app.waitForSkeleton("the device");
  await app.captureState("devices/detail-loading");
  await app.launch("/devices");
  for (const { tab, name, subject } of SECTIONS) {
    await app.selectTab(tab);
    await app.waitForSkeleton(subject);
    await app.captureState(`devices/${name}-loading`);
  }
});

test("empty sections", async ({ app, api }) => {
  await api.replaceResponse("GET /devices", EMPTY_PAGE);
  await api.replaceResponse("GET /devices/counts", ZERO_COUNTS);
  await api.replaceResponse("GET /handovers", EMPTY_PAGE);
  await api.replaceResponse("GET /handovers/pending-count", { count: 0 });
  await app.signIn("storekeeper", "/devices");
  for (const { tab, name, emptyTitle } of SECTIONS) {
    await app.selectTab(tab);
    await app.waitForText(emptyTitle);
    await app.captureState(`devices/${name}-empty`);
  }
});

test("equipment", async ({ app, api, page }) => {
  await api.stallResponse("GET /sites/:id/equipment");
  await app.signInAtSite("supervisor", "equipment");
  await app.waitForSkeleton("equipment");
  await app.captureState("devices/equipment-loading");

  await api.restoreResponses();
  await page.reload();
  await app.waitForText("SW-0012");
  await app.captureState("devices/equipment");

  await api.replaceResponse("GET /sites/:id/equipment", { ...EMPTY_PAGE, counts: ZERO_COUNTS });
  await page.reload();
  await app.waitForText("No equipment on this site");
  await app.captureState("devices/equipment-empty");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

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
    await app.signIn("storekeeper", "/devices?section=requests");
    await app.waitForText(displayName);
    await app.captureState("devices/requests-small");
    await app.selectTab("Inventory");
    await app.waitForText(name);
    await app.captureState("devices/inventory-small");
    await page.getByText(name).first().click();
    await app.waitForText("Serial number");
    await app.captureState("devices/detail-small");

    await app.launch("/scanner");
    await expect(page.getByTestId("scanner-view")).toBeVisible();
    await app.scanBarcode("SW-0219");
    await app.waitForText(name);
    await app.captureState("devices/scanner-small");
  });
});
