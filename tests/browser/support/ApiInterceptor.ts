import type { Page, Route } from "@playwright/test";
import { API_URL } from "./serviceUrls";

/** A method and a path without a query, such as `GET /sites/:id/diary`. */
type Endpoint = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

/** Alters the responses that the app receives. An endpoint's latest alteration applies. */
export class ApiInterceptor {
  constructor(private readonly page: Page) {}

  /** Leaves requests unanswered, for a loading state. */
  stallResponse(endpoint: Endpoint): Promise<void> {
    return this.interceptRequests(endpoint, async () => {});
  }

  failResponse(endpoint: Endpoint, status = 500, code = "internal_error"): Promise<void> {
    return this.replaceResponse(endpoint, { code, detail: "Simulated failure." }, status);
  }

  replaceResponse(endpoint: Endpoint, json: unknown, status = 200): Promise<void> {
    return this.interceptRequests(endpoint, (route) => route.fulfill({ status, json }));
  }

  /** Passes the server's JSON body through `transformBody`, for example to lengthen names. */
  transformResponse<Body>(endpoint: Endpoint, transformBody: (body: Body) => Body): Promise<void> {
    return this.interceptRequests(endpoint, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transformBody(await response.json()) });
    });
  }

  restoreResponses(): Promise<void> {
    return this.page.unrouteAll({ behavior: "ignoreErrors" });
  }

  private async interceptRequests(
    endpoint: Endpoint,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    const [method, path = ""] = endpoint.split(" ");
    const pathPattern = new RegExp(`^${path.replace(/:\w+/g, "[^/]+")}$`);
    await this.page.route(
      (url) => url.origin === API_URL && pathPattern.test(url.pathname),
      (route) => (route.request().method() === method ? handleRoute(route) : route.fallback()),
    );
  }
}
