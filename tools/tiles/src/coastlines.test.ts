import assert from "node:assert/strict";
import { test } from "node:test";
import { geoContains } from "d3-geo";
import { buildCoastLayers } from "./coastlines";
import type { Bounds, Coordinate, Layers, Line } from "./geometry";

const BOUNDS: Bounds = [0, 0, 4, 4];

function isInsideLayer(coordinate: Coordinate, features: Layers[string] = []) {
  return features.some((feature) => geoContains(feature, coordinate));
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

  const { extractSea } = buildCoastLayers(northboundWays, BOUNDS);

  assert.equal(isInsideLayer([3, 2], extractSea), true);
  assert.equal(isInsideLayer([1, 2], extractSea), false);
});

test("surrounds an island with sea", () => {
  const island: Line = [
    [1, 1],
    [3, 1],
    [2, 3],
    [1, 1],
  ];

  const { extractSea, islands } = buildCoastLayers([island], BOUNDS);

  assert.deepEqual(islands?.[0]?.geometry, { type: "Polygon", coordinates: [island] });
  assert.equal(isInsideLayer([0.5, 2], extractSea), true);
});
