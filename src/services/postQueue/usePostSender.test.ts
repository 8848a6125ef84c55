import { createQueueHarness } from "../../../tests/support/createQueueHarness";
import { LATENCY_MS } from "../../../tests/support/fakes/fakePostServer";
import { setOnline } from "../../../tests/support/renderApp";

const REQUEST_MS = 2 * LATENCY_MS;
const ALL_ATTEMPTS_MS = 90_000;

let harness;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createQueueHarness();
  server = harness.server;
  await harness.launchApp();
  await harness.switchUser("user-a");
});

const countPostRequests = () => server.api.listRequests("POST /sites/:id/updates").length;

test("sends posts in the order of queueing", async () => {
  const expectedPosts = [await harness.queuePost("First", 2), await harness.queuePost("Second")];

  await harness.advanceTime(4 * REQUEST_MS);

  expect(server.listPosts()).toEqual(expectedPosts);
});

test("marks a post as failed after one attempt and three retries", async () => {
  server.faults.push(...Array(10).fill("serverError"));
  await harness.queuePost("Report");

  await harness.advanceTime(ALL_ATTEMPTS_MS);

  expect(countPostRequests()).toBe(4);
  expect(harness.listQueuedPosts()).toMatchObject([{ syncState: "failed" }]);
});

test("waits 2, 8 and 32 seconds before the retries", async () => {
  server.faults.push(...Array(3).fill("connectionError"));
  await harness.queuePost("Report");

  for (const [index, delayMs] of [2000, 8000, 32_000].entries()) {
    await harness.advanceTime(REQUEST_MS + delayMs - LATENCY_MS);
    expect(countPostRequests()).toBe(index + 1);
    await harness.advanceTime(LATENCY_MS);
    expect(countPostRequests()).toBe(index + 2);
  }
});

test("a rejected post fails at once and does not block the next one", async () => {
  server.faults.push("forbidden");
  await harness.queuePost("Rejected");
  const expectedPost = await harness.queuePost("Accepted");

  await harness.advanceTime(2 * REQUEST_MS);

  expect(server.listPosts()).toEqual([expectedPost]);
  expect(harness.listQueuedPosts()).toMatchObject([{ text: "Rejected", syncState: "failed" }]);
});

test("losing the connection during a request consumes no attempt", async () => {
  await harness.queuePost("Report", 1);

  await setOnline(harness.dependencies, false);
  await harness.advanceTime(ALL_ATTEMPTS_MS);

  expect(harness.listQueuedPosts()).toMatchObject([
    { syncState: "pending", failedAttemptCount: 0 },
  ]);
});

test("an expired session keeps the post and consumes no attempt", async () => {
  server.faults.push("unauthorized", "unauthorized");
  await harness.queuePost("Report");
  await harness.advanceTime(ALL_ATTEMPTS_MS);
  expect(harness.getUserId()).toBeUndefined();

  await harness.restartApp();
  await harness.switchUser("user-a");

  expect(harness.listQueuedPosts()).toMatchObject([
    { syncState: "pending", failedAttemptCount: 0 },
  ]);
});

test("uploads the photos again if the server no longer has them", async () => {
  const expectedPost = await harness.queuePost("Report", 2);
  await harness.advanceTime(REQUEST_MS);

  server.deleteUploads();
  await harness.advanceTime(5 * REQUEST_MS);

  expect(server.listPosts()).toEqual([expectedPost]);
});

test("does not take a captive portal's 200 response as delivery", async () => {
  server.faults.push("captivePortal", "none", "captivePortal");
  const expectedPost = await harness.queuePost("Report", 1);

  await harness.advanceTime(ALL_ATTEMPTS_MS);

  expect(server.listPosts()).toEqual([expectedPost]);
});

test("sends a queued post while the phone's storage is full", async () => {
  const expectedPost = await harness.queuePost("Report", 2);

  harness.dependencies.files.setStorageFull(true);
  await harness.advanceTime(3 * REQUEST_MS);

  expect(server.listPosts()).toEqual([expectedPost]);
});
