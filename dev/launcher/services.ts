import { existsSync } from "node:fs";
import { join } from "node:path";
import { startService, type Service } from "./startService";

const ROOT_DIRECTORY = join(__dirname, "../..");
const PYTHON_PATH = join(ROOT_DIRECTORY, "server/.venv/bin/python");

type SharedOptions = {
  apiPort: number;
  mailPort: number;
  /** Accepts connections from other hosts, such as a phone. */
  isExposed?: boolean;
  isQuiet?: boolean;
};

export function startServer(options: SharedOptions & { isTemporary?: boolean }): Service {
  const { apiPort, mailPort, isExposed, isQuiet, isTemporary } = options;
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("server/.venv does not exist. Run `poetry -C server install` first.");
  }
  return startService({
    name: "The server",
    command: PYTHON_PATH,
    args: [
      "-m",
      "dev",
      `--host=${isExposed ? "0.0.0.0" : "127.0.0.1"}`,
      `--port=${apiPort}`,
      `--mail-port=${mailPort}`,
      ...(isTemporary ? ["--temporary"] : []),
    ],
    directory: join(ROOT_DIRECTORY, "server"),
    env: { PYTHONUNBUFFERED: "1" },
    readinessUrl: `http://127.0.0.1:${apiPort}/ready`,
    isQuiet,
  });
}

type MetroOptions = SharedOptions & {
  /** Does not watch files, so an edit cannot reload the app during a test. */
  isStatic?: boolean;
};

export function startMetro(
  entry: "phone" | "preview",
  port: number,
  options: MetroOptions,
): Service {
  const { apiPort, mailPort, isExposed, isQuiet, isStatic } = options;
  return startService({
    name: `Metro for dev/${entry}`,
    command: process.execPath,
    args: [
      require.resolve("expo/bin/cli"),
      "start",
      "--dev-client",
      `--port=${port}`,
      isExposed ? "--lan" : "--localhost",
    ],
    directory: join(ROOT_DIRECTORY, "dev", entry),
    env: {
      ...(isStatic && { CI: "1" }),
      EXPO_NO_METRO_LAZY: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_PUBLIC_MAIL_PORT: String(mailPort),
    },
    readinessUrl: `http://localhost:${port}/status`,
    isQuiet,
  });
}
