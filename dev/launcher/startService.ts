import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 300_000;

type ServiceOptions = {
  name: string;
  command: string;
  args: string[];
  directory: string;
  env?: Record<string, string>;
  /** The service is ready when a GET request for this URL succeeds. */
  readinessUrl: string;
  /** Discards standard output. Standard error is always shown. */
  isQuiet?: boolean;
};

export type Service = {
  /** Resolves to the exit code. */
  waitForExit: () => Promise<number>;
  /** Rejects with `ServiceExitError` if the process ends first. */
  waitUntilReady: () => Promise<void>;
  stop: () => Promise<void>;
};

/** The process has already written the cause to standard error. */
export class ServiceExitError extends Error {}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok === true;
}

export function startService(options: ServiceOptions): Service {
  const { name, command, args, directory, env, readinessUrl, isQuiet } = options;
  const child = spawn(command, args, {
    cwd: directory,
    env: { ...process.env, ...env },
    stdio: ["ignore", isQuiet ? "ignore" : "pipe", "inherit"],
  });
  // On a terminal Expo would clear the other services' output, so it gets a pipe.
  child.stdout?.pipe(process.stdout);
  const exitCode = new Promise<number>((resolve) => child.on("exit", (code) => resolve(code ?? 1)));
  process.on("exit", () => child.kill());

  return {
    waitForExit: () => exitCode,
    async waitUntilReady() {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await isResponding(readinessUrl))) {
        const status = child.exitCode ?? child.signalCode;
        if (status !== null) throw new ServiceExitError(`${name} exited with status ${status}.`);
        if (Date.now() > deadline) throw new Error(`${name} did not respond at ${readinessUrl}.`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      if (!child.killed) child.kill();
      await exitCode;
    },
  };
}
