import type { Position } from "../dependencies/LocationService";
import { getDefaultCenter, getMaxTileZoom } from "./coverage";
import {
  getCameraBounds,
  projectPosition,
  unprojectPoint,
  type Camera,
  type Size,
} from "./projection";

/** The margins of the map, in dp, in which a position would be hidden or its pin cut off. */
export type MapPadding = { top: number; bottom: number; horizontal: number };

/** Below this zoom the world is shorter than a phone's screen. */
const MIN_ZOOM = 2;
const DEFAULT_ZOOM = 16;
/** Zoom levels beyond the last tile: the app enlarges tiles by one, a gesture by up to two. */
const FIT_OVERZOOM = 1;
const GESTURE_OVERZOOM = 2;
/** Native maps report a requested zoom inexactly; correcting that difference would never end. */
const ZOOM_TOLERANCE = 0.25;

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
  const maxTileZoom = getMaxTileZoom({ west: lng, south: lat, east: lng, north: lat });
  const zoom = Math.min(fitZoom, maxZoom, maxTileZoom + FIT_OVERZOOM);
  const yOffset = (padding.bottom - padding.top) / 2 / 2 ** zoom;
  return { center: unprojectPoint({ x: middle.x, y: middle.y + yOffset }, 0), zoom };
}

/** Returns a camera further out if `camera` shows no readable tile, and otherwise null. */
export function getZoomCorrection(camera: Camera, size: Size): Camera | null {
  const maxZoom = getMaxTileZoom(getCameraBounds(camera, size)) + GESTURE_OVERZOOM;
  return camera.zoom > maxZoom + ZOOM_TOLERANCE ? { center: camera.center, zoom: maxZoom } : null;
}
