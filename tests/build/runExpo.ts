import { execFile } from "node:child_process";
import { mkdirSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export const ROOT_DIRECTORY = join(__dirname, "../..");
/** Metro caches inlined variables in TMPDIR, and a real build must not reuse the values below. */
const CACHE_DIRECTORY = join(tmpdir(), "sitewarden-build-cache");

export async function runExpo(directory: string, args: string[]): Promise<void> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: directory,
    env: {
      ...process.env,
      ANDROID_MAPS_API_KEY: "test-maps-key",
      CI: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: "https://sitewarden.example.com",
      NODE_ENV: "production",
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}
