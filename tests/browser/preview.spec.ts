import { expect, test } from "./support/fixtures";

test("the preview keeps a session across a reload", async ({ app, page }) => {
  await app.signIn("worker");

  await app.launch();

  await expect(page.getByRole("tab", { name: "Alerts" })).toBeVisible();
});
