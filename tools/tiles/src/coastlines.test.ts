import assert from "node:assert/strict";
import { test } from "node:test";
import { geoContains } from "d3-geo";
import { buildCoastLayers } from "./coastlines";
import type { Coordinate, Line } from "./geometry";

function getLayerNamesAt(coordinate: Coordinate, coastlines: Line[]) {
  return Object.entries(buildCoastLayers(coastlines, [0, 0, 4, 4]))
    .filter(([, features]) => features.some((feature) => geoContains(feature, coordinate)))
    .map(([layerName]) => layerName);
}

test("puts the sea on the right of a coastline made of two ways", () => {
  const northboundWays: Line[] = [
    [
      [2, 2],
      [2, 4],
    ],
    [
      [2, 0],
      [2, 2],
    ],
  ];

  assert.deepEqual(getLayerNamesAt([3, 2], northboundWays), ["extractLand", "extractSea"]);
  assert.deepEqual(getLayerNamesAt([1, 2], northboundWays), ["extractLand"]);
});

test("surrounds an island with sea", () => {
  const island: Line = [
    [1, 1],
    [3, 1],
    [2, 3],
    [1, 1],
  ];

  assert.equal(getLayerNamesAt([2, 2], [island]).at(-1), "islands");
  assert.equal(getLayerNamesAt([0.5, 2], [island]).at(-1), "extractSea");
});
