import type { UpdateResponse } from "../../src/api/generated";
import { buildPage, buildProfile, buildSite } from "./builders/coreBuilders";
import { buildUpdate } from "./builders/updateBuilders";
import { createTestApp, enterText, pressControl } from "./renderApp";

/** Creates a phone whose scripted server lists `updates` and accepts uploads and posts. */
export function createFeedApp({
  user = buildProfile(),
  site = buildSite(),
  updates = [] as UpdateResponse[],
} = {}) {
  const app = createTestApp({ user, sites: [site] });
  app.api.setResponse("GET /sites/:id/updates", buildPage(updates));
  app.api.setHandler("POST /media", ({ body }) => ({
    body: { path: `uploaded-${body.getParts()[0].name}` },
  }));
  app.api.setHandler("POST /sites/:id/updates", ({ body }) => ({
    body: buildUpdate({ ...body, siteId: site.id, author: user }),
  }));
  return { ...app, site, feedPath: `sites/${site.id}/updates` };
}

export async function launchFeed(options?: Parameters<typeof createFeedApp>[0]) {
  const app = createFeedApp(options);
  await app.launchSignedIn(app.feedPath);
  return app;
}

/** Opens New update from the feed and fills it in. `hasPhotos` adds the fake gallery's selection. */
export async function writeDraft(text: string, { hasPhotos = false } = {}): Promise<void> {
  await pressControl("New update");
  await enterText("What’s happening?", text);
  if (hasPhotos) await pressControl("Gallery");
}

export async function postUpdate(text: string, options?: { hasPhotos: boolean }): Promise<void> {
  await writeDraft(text, options);
  await pressControl("Post update");
}
