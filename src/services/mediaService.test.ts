import { CanceledError, isCancel } from "axios";
import { createFakeFileStorage } from "../../tests/support/fakes/fakeFileStorage";
import { createApiClient } from "../api/createApiClient";
import { isConnectionError } from "../api/errors";
import { uploadMedia } from "./mediaService";

const FILE = { uri: "file:///photo.jpg", name: "photo.jpg", mimeType: "image/jpeg" };

/** Starts an upload that gets no response. `rejection` resolves to its error. */
async function startUpload(options = {}) {
  const httpAdapter = jest.fn(
    ({ signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener("abort", () => reject(new CanceledError())),
      ),
  );
  const client = createApiClient({ apiUrl: "http://api.invalid", httpAdapter });
  const upload = uploadMedia({ client, files: createFakeFileStorage(), file: FILE, ...options });
  const rejection = upload.catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { request: httpAdapter.mock.calls[0][0], rejection };
}

beforeEach(() => jest.useFakeTimers());

test("sends the file descriptor as the multipart field `file`", async () => {
  const { request } = await startUpload();

  expect(request.data.getParts()).toMatchObject([{ fieldName: "file", uri: FILE.uri }]);
});

test("times out after 15 seconds without progress", async () => {
  const { rejection } = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(isConnectionError(await rejection)).toBe(true);
});

test("continues past 15 seconds while it makes progress", async () => {
  const { request } = await startUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  request.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_000);

  expect(request.signal.aborted).toBe(false);
  expect(request.timeout).toBe(0);
});

test("reports the fraction sent", async () => {
  const onProgress = jest.fn();
  const { request } = await startUpload({ onProgress });

  request.onUploadProgress({ progress: 0.25 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("rejects as cancelled when the caller aborts", async () => {
  const controller = new AbortController();
  const { rejection } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(isCancel(await rejection)).toBe(true);
});
