import { expect, SMALL_PHONE_VIEWPORT, test } from "../support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("email form", async ({ app }) => {
  await app.captureState("sign-in/email");
});

test("sending the code", async ({ app, api }) => {
  await api.stallResponse("POST /auth/start");
  await app.requestCode("worker");
  await app.captureState("sign-in/sending");
});

test("inactive account", async ({ app, page }) => {
  await app.requestCode("inactive");
  await expect(page.getByText("Account not authorized")).toBeVisible();
  await app.captureState("sign-in/not-authorized");
});

test("offline", async ({ app, page }) => {
  await app.updateDevice({ isOnline: false });
  await app.requestCode("worker");
  await expect(page.getByText("Needs a connection")).toBeVisible();
  await app.captureState("sign-in/offline");
});

test("code entry", async ({ app, page }) => {
  await app.requestCode("worker");
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("482");
  await app.captureState("sign-in/code");
});

test.describe("small phone", () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test("wrong code", async ({ app, api, page }) => {
    await api.failResponse("POST /auth/verify", 401, "invalid_code");
    await app.requestCode("worker");
    await page.getByRole("textbox", { name: "Six-digit code" }).fill("482913");
    await expect(page.getByText("That code is wrong or has expired")).toBeVisible();
    await app.captureState("sign-in/wrong-code-small");
  });
});
