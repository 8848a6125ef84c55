import assert from "node:assert/strict";
import { test } from "node:test";
import { getCoveredAreas, listTiles, planTileRanges } from "./coverage";

const ranges = planTileRanges([[24.945, 60.17]]);

test("lists the whole world at zoom 5", () => {
  assert.equal(listTiles(ranges, 5).length, 32 * 32);
});

test("lists 5 by 5 tiles around a site at street level", () => {
  assert.equal(listTiles(ranges, 17).length, 25);
});

test("lists the tiles shared by two sites once", () => {
  const tileWidthInDegrees = 360 / 2 ** 17;
  const adjacentRanges = planTileRanges([
    [24.945, 60.17],
    [24.945 + tileWidthInDegrees, 60.17],
  ]);

  assert.equal(listTiles(adjacentRanges, 17).length, 6 * 5);
});

test("limits street-level coverage to the extract", () => {
  const areas = getCoveredAreas(ranges, [24.94, 60.16, 24.95, 60.18]);

  assert.deepEqual(
    areas.find(({ zoom }) => zoom === 14),
    { zoom: 14, west: 24.94, south: 60.16, east: 24.95, north: 60.18 },
  );
});
