import { getFreePort } from "../../../dev/launcher/getFreePort";
import { startMetro, startServer } from "../../../dev/launcher/services";

/** Builds the preview's bundle, so that no test's timeout includes the build. */
async function buildBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath = ""] = /<script src="([^"]+)"/.exec(html) ?? [];
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to build: ${body}`);
}

/** Starts a server with a temporary database, and the preview. Returns the teardown function. */
export default async function startServices(): Promise<() => Promise<unknown>> {
  const [apiPort, mailPort, previewPort] = await Promise.all([
    getFreePort(),
    getFreePort(),
    getFreePort(),
  ]);
  const previewUrl = `http://localhost:${previewPort}`;
  process.env.TEST_API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.TEST_MAIL_URL = `http://127.0.0.1:${mailPort}`;
  process.env.TEST_PREVIEW_URL = previewUrl;

  const server = startServer({ apiPort, mailPort, isQuiet: true, isTemporary: true });
  const metro = startMetro("preview", previewPort, {
    apiPort,
    mailPort,
    isQuiet: true,
    isStatic: true,
  });
  await Promise.all([
    server.waitUntilReady(),
    metro.waitUntilReady().then(() => buildBundle(previewUrl)),
  ]);

  return () => Promise.all([server.stop(), metro.stop()]);
}
