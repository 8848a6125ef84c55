import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ROOT_DIRECTORY, runExpo } from "./runExpo";

const MAX_BYTECODE_BYTES = 7_500_000;

const outputDirectory = mkdtempSync(join(tmpdir(), "sitewarden-export-"));
const readOutput = (path) => readFileSync(join(outputDirectory, path));
const getBundlePath = (platform) =>
  JSON.parse(readOutput("metadata.json")).fileMetadata[platform].bundle;

beforeAll(() =>
  runExpo(ROOT_DIRECTORY, ["export", "--output-dir", outputDirectory, "--source-maps"]),
);
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(["ios", "android"])("the %s production bundle", (platform) => {
  test("contains the app and no module from dev/ or tests/", () => {
    const { sources } = JSON.parse(readOutput(`${getBundlePath(platform)}.map`));

    expect(sources).toContain("/App.tsx");
    expect(sources.filter((path) => /^\/(dev|tests)\//.test(path))).toEqual([]);
  });

  test("has at most 7.5 MB of Hermes bytecode", () => {
    const bundlePath = getBundlePath(platform);

    expect(bundlePath).toMatch(/\.hbc$/);
    expect(readOutput(bundlePath).byteLength).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
