import tileManifest from "../../../assets/tiles.json";
import type { Position } from "../dependencies/LocationService";
import type { Bounds } from "./projection";

const STREET_ZOOM = 14;

/** Returns the highest zoom at which the bundled tiles show any part of `bounds`. */
export function getMaxTileZoom({ west, south, east, north }: Bounds): number {
  return tileManifest.coverage
    .filter((area) => area.west <= east && area.east >= west)
    .filter((area) => area.south <= north && area.north >= south)
    .reduce((maxZoom, area) => Math.max(maxZoom, area.zoom), 0);
}

/** Returns a position at which the bundled tiles show streets. */
export function getDefaultCenter(): Position {
  const area = tileManifest.coverage.find(({ zoom }) => zoom === STREET_ZOOM);
  if (!area) throw new Error(`assets/tiles.json has no coverage at zoom ${STREET_ZOOM}.`);
  return { lat: (area.south + area.north) / 2, lng: (area.west + area.east) / 2 };
}
