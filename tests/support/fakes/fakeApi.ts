import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

/** A method and a path without a query, such as `GET /alerts/:id`. */
type Endpoint = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

export type FakeRequest = ReturnType<typeof parseRequest>;
export type FakeResponse = { status?: number; body?: unknown } | "connectionError";
type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** An HTTP adapter with scripted responses. A request to any other endpoint stays pending. */
export function createFakeApi() {
  const handlers = new Map<Endpoint, Handler>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const handler = [...handlers].find(([endpoint]) => matchesEndpoint(request, endpoint))?.[1];
    if (!handler) return new Promise(() => {});
    return settleRequest(config, await handler(request));
  };

  return {
    adapter,
    setHandler: (endpoint: Endpoint, handler: Handler) => void handlers.set(endpoint, handler),
    setResponse: (endpoint: Endpoint, body?: unknown) =>
      void handlers.set(endpoint, () => ({ body })),
    setError: (endpoint: Endpoint, status: number, code = "internal_error") =>
      void handlers.set(endpoint, () => ({ status, body: { code, detail: code } })),
    listRequests: (endpoint: Endpoint) =>
      requests.filter((request) => matchesEndpoint(request, endpoint)),
  };
}

function parseRequest({
  method = "",
  baseURL,
  url = "",
  data,
  headers,
}: InternalAxiosRequestConfig) {
  const { pathname, searchParams } = new URL(baseURL + url);
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: typeof data === "string" ? JSON.parse(data) : data,
    authorization: headers.getAuthorization(),
  };
}

/** A `:parameter` matches a segment that contains a digit, as ids do and names of actions do not. */
function matchesEndpoint({ method, path }: FakeRequest, endpoint: Endpoint): boolean {
  return new RegExp(`^${endpoint.replace(/:\w+/g, "[^/]*\\d[^/]*")}$`).test(`${method} ${path}`);
}

function settleRequest(config: InternalAxiosRequestConfig, result: FakeResponse) {
  if (result === "connectionError") {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
  const { status = 200, body } = result;
  const data = config.responseType === "arraybuffer" ? body : JSON.stringify(body);
  const response = { status, statusText: "", headers: {}, config, data };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
  return response;
}
