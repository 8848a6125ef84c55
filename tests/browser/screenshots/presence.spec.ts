import type { Page } from "@playwright/test";
import type { PresenceResponse, SiteResponse } from "../../../src/api/generated";
import type { AppDriver } from "../support/AppDriver";
import { SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

const PRESENCE_ENDPOINT = "GET /sites/:id/presence";

async function signInAndGetSitePath(app: AppDriver, page: Page): Promise<string> {
  const [response] = await Promise.all([
    page.waitForResponse("**/sites"),
    app.signIn("supervisor"),
  ]);
  const sites: SiteResponse[] = (await response.json()).items;
  return `/sites/${sites.find(({ name }) => name === "Harbour Point Tower")?.id}`;
}

async function captureCardAndList(app: AppDriver, page: Page, state: string): Promise<void> {
  const card = page.getByRole("button", { name: /^People on site now/ });
  await card.waitFor();
  await app.captureState(`presence/card-${state}`);

  await card.click();
  await page.getByRole("heading", { name: "People on site" }).waitFor();
  await app.captureState(`presence/list-${state}`);
}

test("people on site", async ({ app, page }) => {
  await app.launch(await signInAndGetSitePath(app, page));
  await captureCardAndList(app, page, "loaded");
});

test("loading and empty states", async ({ app, api, page }) => {
  await api.stallResponse(PRESENCE_ENDPOINT);
  const sitePath = await signInAndGetSitePath(app, page);
  await app.launch(`${sitePath}/people`);
  await page.getByLabel("Loading people on site").waitFor();
  await app.captureState("presence/list-loading");

  await api.replaceResponse(PRESENCE_ENDPOINT, { items: [], crewCount: 20 });
  await app.launch(sitePath);
  await captureCardAndList(app, page, "empty");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("long text", async ({ app, api, page }) => {
    await api.transformResponse<PresenceResponse>(PRESENCE_ENDPOINT, (body) => ({
      ...body,
      items: body.items.map((person) => ({
        ...person,
        displayName: `${person.displayName} Featherstonehaugh-Virtanen`,
        locatedAt: new Date().toISOString(),
      })),
    }));
    await app.launch(await signInAndGetSitePath(app, page));
    await captureCardAndList(app, page, "small");
  });
});
