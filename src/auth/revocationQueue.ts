import { createApiClient } from "../api/createApiClient";
import { revokeSession } from "../api/generated";
import type { AppDependencies } from "../domain/dependencies/AppDependencies";
import type { SecureStorage } from "../domain/dependencies/SecureStorage";

const QUEUE_KEY = "pending-revocations";

async function readQueue(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(QUEUE_KEY)) ?? "[]");
}

export async function enqueueRevocation(
  storage: SecureStorage,
  refreshToken: string,
): Promise<void> {
  await storage.setItem(QUEUE_KEY, JSON.stringify([...(await readQueue(storage)), refreshToken]));
}

/** Revokes the sessions of past sign-outs. One whose request fails stays queued. */
export async function sendQueuedRevocations(dependencies: AppDependencies): Promise<void> {
  const storage = dependencies.secureStorage;
  for (const refreshToken of await readQueue(storage)) {
    try {
      await revokeSession({ client: createApiClient(dependencies), body: { refreshToken } });
    } catch {
      return;
    }
    const remainingTokens = (await readQueue(storage)).filter((token) => token !== refreshToken);
    await storage.setItem(QUEUE_KEY, JSON.stringify(remainingTokens));
  }
}
