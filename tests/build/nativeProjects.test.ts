import { AndroidConfig } from "expo/config-plugins";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dependencies } from "../../package.json";
import { ROOT_DIRECTORY, runExpo } from "./runExpo";

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

// Prebuild rewrites package.json, so it runs on a copy of the project.
const projectDirectory = mkdtempSync(join(tmpdir(), "sitewarden-prebuild-"));
const appManifestPath = join(projectDirectory, "android/app/src/main/AndroidManifest.xml");

beforeAll(async () => {
  for (const name of ["app.config.ts", "assets", "package.json"]) {
    cpSync(join(ROOT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, "node_modules"), join(projectDirectory, "node_modules"));
  await runExpo(projectDirectory, ["prebuild", "--no-install"]);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

/** Merges the app's permissions with those of its npm dependencies, as Gradle does. */
async function readAndroidPermissions() {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) =>
      join(ROOT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync);
  const permissions = new Map();
  for (const path of [...libraryManifestPaths, appManifestPath]) {
    const { manifest } = await readAndroidManifestAsync(path);
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      const name = attributes["android:name"].replace("android.permission.", "");
      if (attributes["tools:node"] === "remove") permissions.delete(name);
      else permissions.set(name, attributes);
    }
  }
  return permissions;
}

function readIosUsageDescriptions() {
  const plist = readFileSync(join(projectDirectory, "ios/Sitewarden/Info.plist"), "utf8");
  const matches = plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g);
  return Object.fromEntries([...matches].map(([, permission, text]) => [permission, text]));
}

test("iOS requests only the needed permissions, each with its own explanation", () => {
  expect(readIosUsageDescriptions()).toEqual({
    Camera: expect.stringMatching(/^Sitewarden .* scan asset tags/),
    LocationWhenInUse: expect.stringMatching(/^Sitewarden .* location sharing/),
    PhotoLibrary: expect.stringMatching(/^Sitewarden .* photos you choose/),
    // expo-dev-client removes this entry from release builds.
    LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
  });
});

test("Android requests only the needed permissions", async () => {
  const permissions = await readAndroidPermissions();

  expect([...permissions.keys()].sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "VIBRATE",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android requests storage access only up to Android 9, whose camera needs it", async () => {
  const permissions = await readAndroidPermissions();

  expect(permissions.get("WRITE_EXTERNAL_STORAGE")["android:maxSdkVersion"]).toBe("28");
});

test("Android does not back up app data", async () => {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath));

  expect(application.$["android:allowBackup"]).toBe("false");
});

test("Android receives ANDROID_MAPS_API_KEY", async () => {
  const manifest = await readAndroidManifestAsync(appManifestPath);

  expect(getMainApplicationMetaDataValue(manifest, "com.google.android.geo.API_KEY")).toBe(
    "test-maps-key",
  );
});
