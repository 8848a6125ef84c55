import { screen } from "@testing-library/react-native";
import * as fc from "fast-check";
import { createQueueHarness } from "../../../tests/support/createQueueHarness";
import { LATENCY_MS } from "../../../tests/support/fakes/fakePostServer";
import { setOnline } from "../../../tests/support/renderApp";
import { retryPost } from "./postThunks";

const USER_IDS = ["user-a", "user-b"];
const MAX_PHOTO_COUNT = 3;
/** Uploads and the post request, twice if the server has lost a photo. */
const MAX_DELIVERY_MS = 2 * (MAX_PHOTO_COUNT + 1) * 2 * LATENCY_MS;

const faultsArbitrary = fc.array(
  fc.constantFrom("none", "none", "lostResponse", "connectionError", "serverError", "unauthorized"),
  { maxLength: 60, size: "max" },
);
const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.tuple(fc.constant("post"), fc.nat(MAX_PHOTO_COUNT)) },
    {
      weight: 5,
      arbitrary: fc.tuple(fc.constant("wait"), fc.constantFrom(500, 1500, 4000, 12_000)),
    },
    fc.tuple(fc.constant("switchUser"), fc.constantFrom(...USER_IDS)),
    fc.tuple(fc.constant("setOnline"), fc.boolean()),
    fc.constant(["restart"]),
    fc.constant(["deleteUploads"]),
  ),
  { maxLength: 30, size: "max" },
);

const sortByText = (posts) => posts.sort((first, second) => first.text.localeCompare(second.text));

/** Returns the posts that the steps queued. */
async function runSteps(harness, steps) {
  const posts = [];
  const actions = {
    async post(photoCount) {
      if (harness.getUserId())
        posts.push(await harness.queuePost(`Post ${posts.length}`, photoCount));
    },
    wait: harness.advanceTime,
    switchUser: harness.switchUser,
    setOnline: (isOnline) => setOnline(harness.dependencies, isOnline),
    restart: harness.restartApp,
    deleteUploads: harness.server.deleteUploads,
  };
  for (const [name, argument] of steps) await actions[name](argument);
  return posts;
}

/** Ends the faults, then lets each user sign in and retry failed posts. */
async function drainQueues(harness) {
  harness.server.faults.length = 0;
  await setOnline(harness.dependencies, true);
  for (const userId of USER_IDS) {
    await harness.switchUser(userId);
    const posts = harness.listQueuedPosts();
    for (const { id, syncState } of posts) {
      if (syncState === "failed") await harness.dispatch(retryPost(id));
    }
    await harness.advanceTime(posts.length * MAX_DELIVERY_MS);
  }
}

beforeEach(() => jest.useFakeTimers());

test("every post arrives exactly once, as its author and with its photos", async () => {
  const property = fc.asyncProperty(faultsArbitrary, stepsArbitrary, async (faults, steps) => {
    const harness = createQueueHarness();
    harness.server.faults.push(...faults);
    await harness.launchApp();
    await harness.switchUser(USER_IDS[0]);

    const expectedPosts = await runSteps(harness, steps);
    await drainQueues(harness);
    screen.unmount();

    expect(sortByText(harness.server.listPosts())).toEqual(sortByText(expectedPosts));
    for (const userId of USER_IDS) {
      expect(await harness.dependencies.files.listDirectory(`posts/${userId}`)).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
