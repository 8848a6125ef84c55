import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { buildUpdate } from "../builders/updateBuilders";
import { createFakeApi, type FakeRequest, type FakeResponse } from "./fakeApi";

/** Each way. A request is handled even if its sender has stopped waiting. */
export const LATENCY_MS = 500;

const buildError = (status: number, code: string) => ({ status, body: { code, detail: code } });

const FAULT_RESPONSES = {
  connectionError: "connectionError",
  serverError: buildError(503, "service_unavailable"),
  forbidden: buildError(403, "forbidden"),
  unauthorized: buildError(401, "invalid_token"),
  captivePortal: { body: "<html></html>" },
} as const;

type Fault = "none" | "lostResponse" | keyof typeof FAULT_RESPONSES;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/** Models uploads, posts and token refresh. A token is its user's id. */
export function createFakePostServer() {
  const api = createFakeApi();
  /** Each request consumes the first element. */
  const faults: Fault[] = [];
  const uploads = new Map<string, { userId: string; content: string }>();
  const posts = new Map<string, { authorId: string; text: string; photoContents: string[] }>();

  function storeUpload({ body }: FakeRequest, userId: string): FakeResponse {
    const path = `${randomUUID()}.jpg`;
    const content = readFileSync(fileURLToPath(body.getParts()[0].uri), "utf8");
    uploads.set(path, { userId, content });
    return { body: { path } };
  }

  function storePost({ body }: FakeRequest, authorId: string): FakeResponse {
    const { id = randomUUID(), text, photoPaths } = body;
    if (!posts.has(id)) {
      const photos = photoPaths.map((path) => uploads.get(path));
      if (photos.some((photo) => photo?.userId !== authorId)) {
        return buildError(422, "media_not_found");
      }
      posts.set(id, { authorId, text, photoContents: photos.map((photo) => photo.content) });
    }
    return { body: buildUpdate({ id }) };
  }

  function refreshTokens({ body: { refreshToken } }: FakeRequest): FakeResponse {
    return { body: { accessToken: refreshToken, refreshToken } };
  }

  function addFaults(handleRequest: (request: FakeRequest, userId: string) => FakeResponse) {
    return async (request: FakeRequest): Promise<FakeResponse> => {
      const fault = faults.shift() ?? "none";
      const userId = String(request.authorization).replace("Bearer ", "");
      await waitForLatency();
      const response = FAULT_RESPONSES[fault] ?? handleRequest(request, userId);
      await waitForLatency();
      return fault === "lostResponse" ? "connectionError" : response;
    };
  }

  api.setHandler("POST /media", addFaults(storeUpload));
  api.setHandler("POST /sites/:id/updates", addFaults(storePost));
  api.setHandler("POST /auth/refresh", addFaults(refreshTokens));
  return {
    api,
    faults,
    deleteUploads: () => uploads.clear(),
    listPosts: () => [...posts.values()],
  };
}
