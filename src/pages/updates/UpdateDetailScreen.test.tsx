import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../tests/support/builders/coreBuilders";
import { buildComment, buildUpdate } from "../../../tests/support/builders/updateBuilders";
import {
  createTestApp,
  enterText,
  pressControl,
  setOnline,
} from "../../../tests/support/renderApp";

const COMMENT_ENDPOINT = "POST /updates/:id/comments";
const update = buildUpdate();

async function launchDetail() {
  const app = createTestApp();
  app.api.setResponse("GET /updates/:id", update);
  app.api.setResponse("GET /updates/:id/comments", buildPage([]));
  app.api.setHandler(COMMENT_ENDPOINT, ({ body }) => ({ body: buildComment(update, body) }));
  await app.launchSignedIn(`updates/${update.id}`);
  await screen.findByText("No comments yet");
  return app;
}

async function sendComment(text) {
  await enterText("Comment", text);
  await pressControl("Send comment");
}

test("lists a sent comment and clears the composer", async () => {
  await launchDetail();

  await sendComment("On my way");

  expect(await screen.findByText("On my way")).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("");
});

test("appends each live comment once", async () => {
  const { socketServer } = await launchDetail();
  const firstComment = buildComment(update, { text: "Reply 1" });

  await socketServer.emitEvent("comment:new", firstComment);
  await socketServer.emitEvent("comment:new", firstComment);
  await socketServer.emitEvent("comment:new", buildComment(update, { text: "Reply 2" }));

  await screen.findByText("Reply 2");
  const texts = screen.getAllByText(/^Reply/).map((element) => element.props.children);
  expect(texts).toEqual(["Reply 1", "Reply 2"]);
});

test("rejects 501 characters without a request", async () => {
  const { api } = await launchDetail();

  await sendComment("a".repeat(501));

  expect(await screen.findByText("Use at most 500 characters")).toBeOnTheScreen();
  expect(api.listRequests(COMMENT_ENDPOINT)).toEqual([]);
});

test("keeps the text when sending fails offline", async () => {
  const { dependencies } = await launchDetail();
  await setOnline(dependencies, false);

  await sendComment("On my way");

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("On my way");
});

test("repeats the id when a comment is sent again after a lost response", async () => {
  const { api } = await launchDetail();
  api.setHandler(COMMENT_ENDPOINT, () => "connectionError");
  await sendComment("On my way");

  await pressControl("Send comment");

  const [firstRequest, secondRequest] = api.listRequests(COMMENT_ENDPOINT);
  expect(firstRequest.body.id).toHaveLength(36);
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("asks before leaving with an unsent comment", async () => {
  await launchDetail();
  await enterText("Comment", "On my way");

  await pressControl("Back");

  expect(await screen.findByText("Discard your comment?")).toBeOnTheScreen();
});

test("a link to a post of another site shows the restricted state", async () => {
  const { api, launchSignedIn } = createTestApp();
  api.setError("GET /updates/:id", 404, "not_found");

  await launchSignedIn(`updates/${update.id}`);

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Comment")).not.toBeOnTheScreen();
});
