import {
  createFeature,
  getLineEnd,
  isContinuation,
  mergeLines,
  type Bounds,
  type Coordinate,
  type Layers,
  type Line,
} from "./geometry";

/** `offset` runs clockwise along the bounds, from 0 at the north-west corner to 4. */
type EdgePoint = { coordinate: Coordinate; offset: number };

function snapToEdge([lng, lat]: Coordinate, [west, south, east, north]: Bounds): EdgePoint {
  const x = Math.min(1, Math.max(0, (lng - west) / (east - west)));
  const y = Math.min(1, Math.max(0, (north - lat) / (north - south)));
  const distance = Math.min(y, 1 - x, 1 - y, x);
  if (distance === y) return { coordinate: [lng, north], offset: x };
  if (distance === 1 - x) return { coordinate: [east, lat], offset: 1 + y };
  if (distance === 1 - y) return { coordinate: [lng, south], offset: 3 - x };
  return { coordinate: [west, lat], offset: 4 - y };
}

function createBoundsRing([west, south, east, north]: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}

/** Joins the end of each line to the next line start, following `bounds` clockwise. */
function closeAlongBounds(openLines: Line[], bounds: Bounds): Line[] {
  const corners = createBoundsRing(bounds).slice(0, 4);
  const rings: Line[] = [];
  const unvisitedLines = new Set(openLines);
  for (let line of unvisitedLines) {
    let ring: Line = [snapToEdge(line[0], bounds).coordinate];
    while (unvisitedLines.delete(line)) {
      const exit = snapToEdge(getLineEnd(line), bounds);
      const getDistance = (other: Line): number =>
        (snapToEdge(other[0], bounds).offset - exit.offset + 4) % 4;
      const nextLine = openLines.reduce((nearest, other) =>
        getDistance(other) < getDistance(nearest) ? other : nearest,
      );
      const passedCorners = [...corners, ...corners].slice(
        Math.ceil(exit.offset),
        Math.ceil(exit.offset + getDistance(nextLine)),
      );
      const entry = snapToEdge(nextLine[0], bounds);
      ring = [...ring, ...line, exit.coordinate, ...passedCorners, entry.coordinate];
      line = nextLine;
    }
    rings.push(ring);
  }
  return rings;
}

function isClockwise(ring: Line): boolean {
  let signedArea = 0;
  let [previousLng, previousLat] = ring[0];
  for (const [lng, lat] of ring) {
    signedArea += (lng - previousLng) * (lat + previousLat);
    [previousLng, previousLat] = [lng, lat];
  }
  return signedArea > 0;
}

function createPolygons(rings: Line[]): Layers[string] {
  return rings.map((ring) => createFeature({ type: "Polygon", coordinates: [ring] }));
}

/** Builds land and sea polygons. OpenStreetMap stores only `coastlines`, with water on the right. */
export function buildCoastLayers(coastlines: Line[], bounds: Bounds): Layers {
  const lines = mergeLines(coastlines);
  const closedLines = lines.filter((line) => isContinuation(line, line));
  const openLines = lines.filter((line) => !isContinuation(line, line));
  const rings = [...closedLines, ...closeAlongBounds(openLines, bounds)];
  const hasOnlyIslands = closedLines.length > 0 && openLines.length === 0;
  if (hasOnlyIslands) rings.push(createBoundsRing(bounds));
  return {
    extractLand: createPolygons([createBoundsRing(bounds)]),
    extractSea: createPolygons(rings.filter(isClockwise)),
    islands: createPolygons(rings.filter((ring) => !isClockwise(ring))),
  };
}
