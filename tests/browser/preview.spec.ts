import { TEST_LOGINS } from "../../dev/testLogins";
import { expect, test } from "./support/fixtures";
import { receiveCode } from "./support/signIn";

test("the preview keeps a session across a reload", async ({ app, page }) => {
  const alertsTab = page.getByRole("tab", { name: "Alerts" });
  await app.launch();
  const code = await receiveCode(TEST_LOGINS.worker, () => app.requestCode("worker"));
  await page.getByRole("textbox", { name: "Six-digit code" }).fill(code);
  await alertsTab.waitFor();

  await app.launch();

  await expect(alertsTab).toBeVisible();
});
