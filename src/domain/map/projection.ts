import type { Position } from "../dependencies/LocationService";
import type { Point, Size } from "../geometry";

export type Bounds = { west: number; south: number; east: number; north: number };
/** At `zoom`, the world is `TILE_SIZE * 2 ** zoom` dp wide. */
export type Camera = { center: Position; zoom: number };

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts `position` to Web Mercator dp at `zoom`, measured from the north-west corner. */
export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latitude = Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / worldSize))) / RADIANS_PER_DEGREE,
    lng: 360 * (x / worldSize - 0.5),
  };
}

/** Longitudes are not wrapped: they exceed ±180 when the view crosses the antimeridian. */
export function getCameraBounds({ center, zoom }: Camera, { width, height }: Size): Bounds {
  const { x, y } = projectPosition(center, zoom);
  const northWest = unprojectPoint({ x: x - width / 2, y: y - height / 2 }, zoom);
  const southEast = unprojectPoint({ x: x + width / 2, y: y + height / 2 }, zoom);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function containsPosition(bounds: Bounds, { lat, lng }: Position): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
