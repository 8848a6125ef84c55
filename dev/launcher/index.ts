import { parseArgs } from "node:util";
import { getFreePort } from "./getFreePort";
import { startMetro, startServer } from "./services";
import { ServiceExitError, type Service } from "./startService";

const services: Service[] = [];

async function shutDown(exitCode: number): Promise<void> {
  process.exitCode ??= exitCode;
  await Promise.all(services.map((service) => service.stop()));
  process.exit();
}

async function waitForServices(...startedServices: Service[]): Promise<void> {
  services.push(...startedServices);
  await Promise.all(startedServices.map((service) => service.waitUntilReady()));
}

/** Resolves to the exit code of the first service that ends. */
async function runServices(): Promise<number> {
  const { values } = parseArgs({
    options: {
      "api-port": { type: "string", default: "8000" },
      "mail-port": { type: "string", default: "8025" },
      "phone-port": { type: "string", default: "8081" },
      "preview-port": { type: "string", default: "8082" },
      localhost: { type: "boolean", default: false },
    },
  });
  const apiPort = await getFreePort(Number(values["api-port"]));
  const mailPort = await getFreePort(Number(values["mail-port"]));
  const phonePort = await getFreePort(Number(values["phone-port"]));
  const previewPort = await getFreePort(Number(values["preview-port"]));
  const isExposed = !values.localhost;

  await waitForServices(startServer({ apiPort, mailPort, isExposed }));
  await waitForServices(
    startMetro("phone", phonePort, { apiPort, mailPort, isExposed }),
    startMetro("preview", previewPort, { apiPort, mailPort, isQuiet: true }),
  );
  console.log(`
Sitewarden is running. Press Ctrl-C to stop.
  Browser preview    http://localhost:${previewPort}
  Metro for a phone  http://localhost:${phonePort}
  API                http://localhost:${apiPort}
  Back office        http://localhost:${apiPort}/admin
`);
  return Promise.race(services.map((service) => service.waitForExit()));
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown(0));

runServices().then(shutDown, (error: Error) => {
  if (!(error instanceof ServiceExitError)) console.error(error.message);
  return shutDown(1);
});
