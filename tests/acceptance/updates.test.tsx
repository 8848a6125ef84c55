import { act, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { getMedia, listSites, listUpdates } from "../../src/api/generated";
import { setUpRealServer } from "../support/realServer";
import { launchApp, restartApp, setOnline } from "../support/renderApp";
import { signOut } from "../support/signOut";
import { postUpdate } from "../support/updatesFeed";

const server = setUpRealServer();
let client;
let site;
let feedPath;

beforeAll(async () => {
  client = await server.createUserClient("supervisor");
  site = (await listSites({ client })).data.items.find(({ name }) => name === "Millbrook Bridge");
  feedPath = `sites/${site.id}/updates`;
});

/** Signs the worker in on a phone whose requests go through `interceptRequest`. */
async function launchFeed(interceptRequest = (config, sendRequest) => sendRequest(config)) {
  const phone = server.createDependencies();
  const dependencies = {
    ...phone,
    httpAdapter: (config) => interceptRequest(config, phone.httpAdapter),
  };
  dependencies.photoPicker.setNextPhotoCount(2);
  await launchApp(dependencies, feedPath);
  await server.signIn("worker");
  await screen.findByText(/^Gusts are picking up/);
  return dependencies;
}

function findSentPost(text) {
  return screen.findByRole("button", { name: text });
}

async function listServerPosts(text) {
  // The app keeps running during the request.
  const response = await act(() => listUpdates({ client, path: { site_id: site.id } }));
  return response.data.items.filter((update) => update.text === text);
}

async function fetchContentType(path) {
  return (await getMedia({ client, path: { path } })).headers["content-type"];
}

test("check 5: an offline post with 2 photos is Pending, then Sent once online", async () => {
  const dependencies = await launchFeed();
  await setOnline(dependencies, false);

  await postUpdate("Guard rail missing", { hasPhotos: true });
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  await setOnline(dependencies, true);

  expect(await findSentPost("Guard rail missing")).toHaveTextContent(/Sent/);
  expect(screen.queryByText("Pending")).not.toBeOnTheScreen();
  const [{ photoPaths }] = await listServerPosts("Guard rail missing");
  const contentTypes = await act(() => Promise.all(photoPaths.map(fetchContentType)));
  expect(contentTypes).toEqual(["image/jpeg", "image/jpeg"]);
});

test("a post whose response is lost is stored once and shown as Sent", async () => {
  await launchFeed(async (config, sendRequest) => {
    const response = await sendRequest(config);
    if (config.method !== "post" || !config.url.endsWith("/updates")) return response;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  });

  await postUpdate("Pump has arrived");

  expect(await findSentPost("Pump has arrived")).toHaveTextContent(/Sent/);
  expect(screen.getAllByText("Pump has arrived")).toHaveLength(1);
  expect(await listServerPosts("Pump has arrived")).toHaveLength(1);
});

test("a post resumes at photo 2 after termination and an emptied cache directory", async () => {
  let uploadCount = 0;
  const dependencies = await launchFeed((config, sendRequest) => {
    const isSecondUpload = config.url.endsWith("/media") && ++uploadCount === 2;
    return isSecondUpload ? new Promise(() => {}) : sendRequest(config);
  });
  await postUpdate("Formwork struck", { hasPhotos: true });
  await screen.findByText("Sending… Photo 2 of 2");

  dependencies.files.emptyCacheDirectory();
  await restartApp(dependencies, feedPath);

  await findSentPost("Formwork struck");
  expect(await listServerPosts("Formwork struck")).toMatchObject([
    { photoPaths: [expect.any(String), expect.any(String)] },
  ]);
  expect(uploadCount).toBe(3);
});

test("a post waits through another user's session and is sent once as its author", async () => {
  const dependencies = await launchFeed();
  await setOnline(dependencies, false);
  await postUpdate("Bearing plate cracked");
  await restartApp(dependencies, "profile");
  await signOut();
  await setOnline(dependencies, true);

  await server.signIn("storekeeper");
  await restartApp(dependencies, feedPath);
  await screen.findByText(/^Gusts are picking up/);
  expect(screen.queryByText("Bearing plate cracked")).not.toBeOnTheScreen();
  await restartApp(dependencies, "profile");
  await signOut();
  await restartApp(dependencies, feedPath);
  await server.signIn("worker");

  await findSentPost("Bearing plate cracked");
  expect(await listServerPosts("Bearing plate cracked")).toMatchObject([
    { author: { displayName: "Wanda Rebar" } },
  ]);
});
