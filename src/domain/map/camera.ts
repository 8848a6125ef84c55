import type { Position } from "../dependencies/LocationService";
import type { Size } from "../geometry";
import { findCoveredAreas, getDefaultCenter, getMaxTileZoom } from "./coverage";
import {
  getCameraBounds,
  projectPosition,
  unprojectPoint,
  type Bounds,
  type Camera,
} from "./projection";

/** The margins of the map, in dp, in which a position would be hidden or its pin cut off. */
type MapPadding = { top: number; bottom: number; horizontal: number };

/** Below this zoom the world is shorter than a phone's screen. */
const MIN_ZOOM = 2;
const DEFAULT_ZOOM = 16;
/** Zoom levels beyond the last tile: the app enlarges tiles by one, a gesture by up to two. */
const FIT_OVERZOOM = 1;
const GESTURE_OVERZOOM = 2;
/** Native maps report a requested camera inexactly. In zoom levels and dp. */
const ZOOM_TOLERANCE = 0.25;
const CENTER_TOLERANCE = 24;

/** Returns the midpoint of the limits if `minimum` exceeds `maximum`. */
function clampValue(value: number, minimum: number, maximum: number): number {
  return minimum > maximum ? (minimum + maximum) / 2 : Math.min(maximum, Math.max(minimum, value));
}

/** Shifts the centre `x` of a view so that the tiles around `target` fill its width, if they can. */
function shiftIntoCoverage(x: number, halfWidth: number, target: Bounds, zoom: number): number {
  const edges = findCoveredAreas(target)
    .filter((area) => area.zoom === Math.floor(zoom))
    .flatMap((area) => [area.west, area.east])
    .map((lng) => projectPosition({ lat: 0, lng }, 0).x);
  if (edges.length === 0) return x;
  return clampValue(x, Math.min(...edges) + halfWidth, Math.max(...edges) - halfWidth);
}

/** Returns the closest camera that shows `positions` inside `padding` on readable tiles. */
export function fitCamera(
  positions: Position[],
  size: Size,
  padding: MapPadding,
  maxZoom = Infinity,
): Camera {
  if (positions.length === 0) return { center: getDefaultCenter(), zoom: DEFAULT_ZOOM };

  const points = positions.map((position) => projectPosition(position, 0));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const innerWidth = Math.max(1, size.width - 2 * padding.horizontal);
  const innerHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const fitZoom = Math.log2(Math.min(innerWidth / (right - left), innerHeight / (bottom - top)));
  // Centring on positions that cannot all fit could show none of them.
  if (fitZoom < MIN_ZOOM) return fitCamera(positions.slice(0, 1), size, padding, MIN_ZOOM);

  const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const { lat, lng } = unprojectPoint(middle, 0);
  const target = { west: lng, south: lat, east: lng, north: lat };
  const zoom = Math.min(fitZoom, maxZoom, getMaxTileZoom(target) + FIT_OVERZOOM);

  const scale = 2 ** zoom;
  const preferredX = shiftIntoCoverage(middle.x, size.width / 2 / scale, target, zoom);
  const innerHalfWidth = innerWidth / 2 / scale;
  const x = clampValue(preferredX, right - innerHalfWidth, left + innerHalfWidth);
  const y = middle.y + (padding.bottom - padding.top) / 2 / scale;
  return { center: unprojectPoint({ x, y }, 0), zoom };
}

/** Returns a camera further out if `camera` shows no readable tile, and otherwise null. */
export function getZoomCorrection(camera: Camera, size: Size): Camera | null {
  const maxZoom = getMaxTileZoom(getCameraBounds(camera, size)) + GESTURE_OVERZOOM;
  return camera.zoom > maxZoom + ZOOM_TOLERANCE ? { center: camera.center, zoom: maxZoom } : null;
}

export function isNearCamera(first: Camera, second: Camera): boolean {
  const firstPoint = projectPosition(first.center, first.zoom);
  const secondPoint = projectPosition(second.center, first.zoom);
  const distance = Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
  return distance <= CENTER_TOLERANCE && Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE;
}
