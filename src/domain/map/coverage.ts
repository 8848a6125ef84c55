import tileManifest from "../../../assets/tiles.json";
import type { Position } from "../dependencies/LocationService";
import type { Bounds } from "./projection";

const STREET_ZOOM = 14;

type CoveredArea = Bounds & { zoom: number };

/** Returns the areas, of every zoom level, in which the bundled tiles show part of `bounds`. */
export function findCoveredAreas({ west, south, east, north }: Bounds): CoveredArea[] {
  return tileManifest.coverage
    .filter((area) => area.west <= east && area.east >= west)
    .filter((area) => area.south <= north && area.north >= south);
}

export function getMaxTileZoom(bounds: Bounds): number {
  return Math.max(0, ...findCoveredAreas(bounds).map((area) => area.zoom));
}

/** Returns a position at which the bundled tiles show streets. */
export function getDefaultCenter(): Position {
  const area = tileManifest.coverage.find(({ zoom }) => zoom === STREET_ZOOM);
  if (!area) throw new Error(`assets/tiles.json has no coverage at zoom ${STREET_ZOOM}.`);
  return { lat: (area.south + area.north) / 2, lng: (area.west + area.east) / 2 };
}
