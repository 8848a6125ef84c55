import { expect, SMALL_PHONE, test } from "../support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("email form", async ({ app, api }) => {
  await app.captureState("sign-in/email");

  await api.stallResponse("POST /auth/start");
  await app.requestCode("worker");
  await app.captureState("sign-in/sending");
});

test("inactive account", async ({ app }) => {
  await app.requestCode("inactive");
  await app.waitForText("Account not authorized");
  await app.captureState("sign-in/not-authorized");
});

test("offline", async ({ app }) => {
  await app.updateDevice({ isOnline: false });
  await app.requestCode("worker");
  await app.waitForText("Needs a connection");
  await app.captureState("sign-in/offline");
});

test("code entry", async ({ app, api, page }) => {
  await api.replaceResponse("POST /auth/start", undefined, 204);
  await app.requestCode("worker");
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("482");
  await app.captureState("sign-in/code");
});

test.describe("small phone", () => {
  test.use(SMALL_PHONE);

  test("wrong code", async ({ app, api, page }) => {
    await api.replaceResponse("POST /auth/start", undefined, 204);
    await api.failResponse("POST /auth/verify", 401, "invalid_code");
    await app.requestCode("worker");
    await page.getByRole("textbox", { name: "Six-digit code" }).fill("482913");
    await app.waitForText("That code is wrong or has expired");
    await app.captureState("sign-in/wrong-code-small");
  });
});
