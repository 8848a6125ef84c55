import { test } from "../support/fixtures";

test("restricted deep link", async ({ app }) => {
  await app.signInAtSite("worker", "diary");
  await app.waitForText("Not available for your role");
  await app.captureState("shared/restricted");
});

test("failed section", async ({ app, api }) => {
  await api.failResponse("GET /sites/:id/presence");
  await app.signInAtSite("supervisor", "overview");
  await app.waitForText(/^Couldn’t load/);
  await app.captureState("shared/section-error");
});

test.describe("rendering error", () => {
  test.use({ expectedError: /Objects are not valid as a React child/ });

  test("crash screen", async ({ app, api }) => {
    await api.transformResponse("GET /alerts", (body) => ({
      ...body,
      items: body.items.map((alert) => ({ ...alert, message: {} })),
    }));
    await app.signIn("worker", "/alerts");
    await app.waitForText("Restart Sitewarden");
    await app.captureState("shared/crash");
  });
});
