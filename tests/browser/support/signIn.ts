import { expect, type APIRequestContext } from "@playwright/test";
import { fetchSignInMessages } from "../../../dev/fetchSignInMessages";
import type { SignInResult } from "../../../src/api/generated";
import { API_URL, MAIL_URL } from "./serviceUrls";

/** Calls `requestCode` and returns the code that is then mailed to `email`. */
export async function receiveCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const fetchMessages = async () =>
    (await fetchSignInMessages(MAIL_URL)).filter(({ to }) => to === email);
  const previousCount = (await fetchMessages()).length;
  await requestCode();
  await expect.poll(fetchMessages).not.toHaveLength(previousCount);
  return (await fetchMessages())[0].code;
}

/** Signs in through the API, without the app. */
export async function createSession(request: APIRequestContext, email: string) {
  let result: SignInResult;
  // Retries because a parallel test's request for `email` replaces the code.
  await expect(async () => {
    const code = await receiveCode(email, () =>
      request.post(`${API_URL}/auth/start`, { data: { email }, failOnStatusCode: true }),
    );
    const response = await request.post(`${API_URL}/auth/verify`, { data: { email, code } });
    await expect(response).toBeOK();
    result = await response.json();
  }).toPass();
  const { user, ...tokens } = result;
  return { user, tokens };
}
