import type { AppDriver } from "./AppDriver";

/** Opens the Diary tab at the latest day that has a demo entry, which Sundays lack. */
export async function showDiaryEntry(app: AppDriver): Promise<void> {
  await app.selectTab("Diary");
  await app.waitForText(/^(Work done|No diary for this date)$/);
  if (await app.getText("No diary for this date").isVisible())
    await app.pressButton("Previous day");
  await app.waitForText("Work done");
}
