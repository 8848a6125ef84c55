import { clickButton, expect, fillFields, followLinks, pickOption, test } from "./fixtures";

test("creates a site and a user assigned to it", async ({ page }) => {
  await followLinks(page, "Sites", "Add site");
  await fillFields(page, {
    Name: "South Pier",
    "Site ID": "south-pier",
    Latitude: "60.16",
    Longitude: "24.95",
  });
  await pickOption(page, "Time zone", "Europe/Helsinki");
  await clickButton(page, "Save");
  await expect(page.getByText("Site added.")).toBeVisible();

  await followLinks(page, "Users", "Add user");
  await fillFields(page, {
    Name: "Abe Anchor",
    "User ID": "abe",
    Email: "abe.anchor@example.com",
    Trade: "Rigger",
  });
  await page.getByLabel("Role").selectOption("Supervisor");
  await pickOption(page, "Sites", "South Pier");
  await clickButton(page, "Save");

  await expect(page.getByRole("row", { name: "Abe Anchor" }).getByRole("cell")).toContainText([
    "abe.anchor@example.com",
    "Supervisor",
    "South Pier",
    "Active",
  ]);
});

test("shows an error beside its field and keeps the input", async ({ page }) => {
  await followLinks(page, "Users", "Add user");
  await fillFields(page, {
    Name: "Bea Bolt",
    "User ID": "bea",
    Email: "wanda.rebar@example.com",
    Trade: "Rigger",
  });

  await clickButton(page, "Save");

  await expect(page.getByLabel("Email")).toHaveAccessibleDescription(/belongs to another user/);
  await expect(page.getByLabel("Name")).toHaveValue("Bea Bolt");
});

test("asks before leaving a form with changes", async ({ page }) => {
  await followLinks(page, "Sites", "Add site");
  await pickOption(page, "Time zone", "Europe/Helsinki");
  const dialogTypes: string[] = [];
  page.on("dialog", (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await followLinks(page, "Cancel");

  expect(dialogTypes).toEqual(["beforeunload"]);
});

test("deletes a timesheet entry after confirmation", async ({ page }) => {
  await followLinks(page, "Timesheets");
  await page.getByRole("cell").getByRole("link").first().click();
  await page.waitForLoadState();

  await clickButton(page, "Delete entry");
  await page.getByRole("dialog").getByRole("button", { name: "Delete entry" }).click();

  await expect(page.getByText("Timesheet entry deleted.")).toBeVisible();
});
