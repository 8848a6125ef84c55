import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { buildExtractLayers } from "./extractLayers";
import { readExtract } from "./readExtract";

const DATA_DIRECTORY = join(import.meta.dirname, "../data");

test("reads the named roads of an extract", async () => {
  const layers = buildExtractLayers(await readExtract(join(DATA_DIRECTORY, "helsinki.osm.pbf")));

  assert.ok(layers.majorRoads?.some((road) => road.properties?.name === "Mannerheimintie"));
});

test("rejects a file in another format", async () => {
  await assert.rejects(
    readExtract(join(DATA_DIRECTORY, "helsinki-sites.csv")),
    /as an .osm.pbf extract/,
  );
});
