import { screen } from "@testing-library/react-native";
import { buildProfile } from "../../../tests/support/builders/coreBuilders";
import { createTestApp, enterText, pressControl } from "../../../tests/support/renderApp";

async function openForm(user = buildProfile()) {
  const app = createTestApp({ user });
  app.api.setResponse("POST /media", { path: "2.jpg" });
  app.api.setHandler("PATCH /me", ({ body }) => ({ body: { ...user, ...body } }));
  await app.launchSignedIn("profile");
  await pressControl("Edit profile");
  return app;
}

async function submitForm({ api }) {
  await pressControl("Save");
  await screen.findByText("Profile saved");
  return api.listRequests("PATCH /me").at(-1).body;
}

test("shows the saved phone number on Profile", async () => {
  const app = await openForm();
  await enterText("Phone", "07700 900999");

  await submitForm(app);

  expect(await screen.findByLabelText("Phone: 07700 900999")).toBeOnTheScreen();
});

test("shows a rejected phone number's error beside the field", async () => {
  const { api } = await openForm();
  api.setError("PATCH /me", 422, "invalid_input");
  await enterText("Phone", "12");

  await pressControl("Save");

  expect(await screen.findByHintText(/^Enter a full phone number/)).toHaveDisplayValue("12");
});

test("sends only the photo when the phone number is unchanged", async () => {
  const app = await openForm();

  await pressControl("Gallery");

  expect(await submitForm(app)).toEqual({ photoPath: "2.jpg" });
});

test("removes the photo", async () => {
  const app = await openForm(buildProfile({ photoUrl: "/media/1.jpg" }));

  await pressControl("Remove photo");

  expect(await submitForm(app)).toEqual({ photoPath: null });
});

test("explains a denied camera permission", async () => {
  const { dependencies } = await openForm();
  dependencies.permissions.camera.setStatus("denied");

  await pressControl("Take photo");

  expect(await screen.findByText(/^Camera permission is needed/)).toBeOnTheScreen();
});

test("keeps a typed number when closing is cancelled", async () => {
  await openForm();
  await enterText("Phone", "07700 900999");

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(await screen.findByLabelText("Phone")).toHaveDisplayValue("07700 900999");
});
