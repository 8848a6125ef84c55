import { screen, waitFor } from "@testing-library/react-native";
import { buildStoredPost } from "../../../tests/support/builders/updateBuilders";
import { createTestApp, pressControl, setOnline } from "../../../tests/support/renderApp";
import { writePost } from "../../services/postQueue/postStorage";

test("warns about the user's own unsent updates", async () => {
  const { dependencies, user, launchSignedIn } = createTestApp();
  await writePost(dependencies.files, buildStoredPost({ authorId: user.id }));
  await writePost(dependencies.files, buildStoredPost());
  await launchSignedIn("profile");

  await pressControl("Sign out");

  expect(await screen.findByText("You have 1 unsent update")).toBeOnTheScreen();
});

test("signs out offline and removes downloaded documents", async () => {
  const { dependencies, launchSignedIn } = createTestApp();
  await launchSignedIn("profile");
  await dependencies.files.saveDownload("1.pdf", new Uint8Array(8));
  await setOnline(dependencies, false);

  await pressControl("Sign out");
  await pressControl("Sign out now");

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
  await waitFor(async () => expect(await dependencies.files.findDownload("1.pdf")).toBeNull());
});
