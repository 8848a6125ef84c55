import { SphericalMercator } from "@mapbox/sphericalmercator";
import type { Zxy } from "protomaps-leaflet";
import type { Bounds, Coordinate } from "./geometry";

/** A rectangle of tiles; the maximum indexes are inclusive. */
type TileRange = { zoom: number; minX: number; minY: number; maxX: number; maxY: number };
export type CoveredArea = {
  zoom: number;
  west: number;
  south: number;
  east: number;
  north: number;
};

export const WORLD_MAX_ZOOM = 5;
/** Above this zoom the world layers are too coarse, and only the extract is drawn. */
export const OVERVIEW_MAX_ZOOM = 12;
export const MAX_ZOOM = 17;
/** Two tiles on each side of a site fill a phone screen that is centred on it. */
const PADDING_TILE_COUNT = 2;

export const mercator = new SphericalMercator();

function getTileRange([lng, lat]: Coordinate, zoom: number): TileRange {
  const { minX: x, minY: y } = mercator.xyz([lng, lat, lng, lat], zoom);
  const padding = zoom <= WORLD_MAX_ZOOM ? Infinity : PADDING_TILE_COUNT;
  const maxIndex = 2 ** zoom - 1;
  return {
    zoom,
    minX: Math.max(0, x - padding),
    minY: Math.max(0, y - padding),
    maxX: Math.min(maxIndex, x + padding),
    maxY: Math.min(maxIndex, y + padding),
  };
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

/** Covers the world up to WORLD_MAX_ZOOM, and the surroundings of `sites` up to MAX_ZOOM. */
export function planTileRanges(sites: Coordinate[]): TileRange[] {
  const zooms = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => zoom);
  return removeDuplicates(zooms.flatMap((zoom) => sites.map((site) => getTileRange(site, zoom))));
}

export function listTiles(ranges: TileRange[], zoom: number): Zxy[] {
  const tiles: Zxy[] = [];
  for (const { minX, minY, maxX, maxY } of ranges.filter((range) => range.zoom === zoom)) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) tiles.push({ z: zoom, x, y });
    }
  }
  return removeDuplicates(tiles);
}

/** Lists the areas in which the tiles of `ranges` show map data. */
export function getCoveredAreas(ranges: TileRange[], extractBounds: Bounds): CoveredArea[] {
  const areas = ranges.map(({ zoom, minX, minY, maxX, maxY }) => {
    const [west, , , north] = mercator.bbox(minX, minY, zoom);
    const [, south, east] = mercator.bbox(maxX, maxY, zoom);
    if (zoom <= OVERVIEW_MAX_ZOOM) return { zoom, west, south, east, north };
    const [extractWest, extractSouth, extractEast, extractNorth] = extractBounds;
    return {
      zoom,
      west: Math.max(west, extractWest),
      south: Math.max(south, extractSouth),
      east: Math.min(east, extractEast),
      north: Math.min(north, extractNorth),
    };
  });
  return removeDuplicates(areas);
}
