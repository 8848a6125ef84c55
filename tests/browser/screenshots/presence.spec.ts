import type { PresenceResponse } from "../../../src/api/generated";
import { SMALL_PHONE, test } from "../support/fixtures";

const PRESENCE_ENDPOINT = "GET /sites/:id/presence";

test("people on site", async ({ app }) => {
  await app.signInAtSite("supervisor", "people");
  await app.waitForText("Wanda Rebar");
  await app.captureState("presence/list");
});

test("loading and empty states", async ({ app, api, page }) => {
  await api.stallResponse(PRESENCE_ENDPOINT);
  await app.signInAtSite("supervisor", "people");
  await app.waitForSkeleton("people on site");
  await app.captureState("presence/list-loading");

  await api.replaceResponse(PRESENCE_ENDPOINT, { items: [], crewCount: 20 });
  await page.reload();
  await app.waitForText("Nobody is on site right now");
  await app.captureState("presence/list-empty");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("long text", async ({ app, api }) => {
    await api.transformResponse<PresenceResponse>(PRESENCE_ENDPOINT, (body) => ({
      ...body,
      items: body.items.map((person) => ({
        ...person,
        displayName: `${person.displayName} Featherstonehaugh-Virtanen`,
        locatedAt: new Date().toISOString(),
      })),
    }));
    await app.signInAtSite("supervisor", "people");
    await app.waitForText("Featherstonehaugh");
    await app.captureState("presence/list-small");
  });
});
