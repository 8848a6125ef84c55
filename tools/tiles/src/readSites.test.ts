import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { readSites } from "./readSites";

const directory = await mkdtemp(join(tmpdir(), "tiles-"));
after(() => rm(directory, { recursive: true }));

async function readCsv(content: string) {
  const path = join(directory, "sites.csv");
  await writeFile(path, content);
  return readSites(path, [24, 60, 25, 61]);
}

test("reads lat and lng by column name", async () => {
  assert.deepEqual(await readCsv('lng,name,lat\n24.5,"Yard, north",60.5\n'), [[24.5, 60.5]]);
});

test("rejects a file without sites", async () => {
  await assert.rejects(readCsv("lat,lng\n"), /lists no sites/);
});

test("rejects a header without lng", async () => {
  await assert.rejects(readCsv("lat,lon\n60.5,24.5\n"), /columns "lat" and "lng"/);
});

test("names the row with an empty coordinate", async () => {
  await assert.rejects(readCsv("lat,lng\n60.5,24.5\n,24.5\n"), /row 3: .* decimal degrees/);
});

test("rejects a site outside the extract", async () => {
  await assert.rejects(readCsv("lat,lng\n24.5,60.5\n"), /row 2: .* outside the extract/);
});
