import type { Feature, GeoJsonProperties, Geometry } from "geojson";

export type Coordinate = [lng: number, lat: number];
export type Line = [Coordinate, ...Coordinate[]];
export type Bounds = [west: number, south: number, east: number, north: number];
/** Features by layer name, as referenced by `dataLayer` in style.ts. */
export type Layers = Record<string, Feature[]>;

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", geometry, properties };
}

export function containsCoordinate(
  [west, south, east, north]: Bounds,
  [lng, lat]: Coordinate,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function getLineEnd(line: Line): Coordinate {
  return line.at(-1) ?? line[0];
}

export function isContinuation(previous: Line, next: Line): boolean {
  const [lng, lat] = getLineEnd(previous);
  return lng === next[0][0] && lat === next[0][1];
}

function removeFirstMatch(lines: Line[], predicate: (line: Line) => boolean): Line | undefined {
  const index = lines.findIndex(predicate);
  return index < 0 ? undefined : lines.splice(index, 1)[0];
}

/** Concatenates lines where the last coordinate of one equals the first of another. */
export function mergeLines(lines: Line[]): Line[] {
  const mergedLines: Line[] = [];
  for (let line of lines) {
    const previous = removeFirstMatch(mergedLines, (other) => isContinuation(other, line));
    if (previous) line = [...previous, ...line.slice(1)];
    const next = removeFirstMatch(mergedLines, (other) => isContinuation(line, other));
    if (next) line = [...line, ...next.slice(1)];
    mergedLines.push(line);
  }
  return mergedLines;
}
