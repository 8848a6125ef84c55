import Point from "@mapbox/point-geometry";
import GeoJSONVT, { type LegacyFeature } from "geojson-vt";
import type { Bbox, Feature, JsonObject, TileSource } from "protomaps-leaflet";
import { MAX_ZOOM } from "./coverage";
import type { Layers } from "./geometry";

const INDEX_OPTIONS = { maxZoom: MAX_ZOOM, extent: 8192, buffer: 256 };

function getBoundingBox(points: Point[]): Bbox {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

function convertFeature(feature: LegacyFeature, scale: number): Feature {
  // Type 1 (points) has a flat geometry; lines and polygons have a list of rings.
  const rings = feature.type === 1 ? [feature.geometry] : feature.geometry;
  const geom = rings.map((ring) => ring.map(([x, y]) => new Point(x * scale, y * scale)));
  const points = geom.flat();
  return {
    geomType: feature.type,
    geom,
    bbox: getBoundingBox(points),
    props: feature.tags as JsonObject,
    numVertices: points.length,
  };
}

/** Slices `layers` into the vector tiles that protomaps-leaflet paints. */
export function createTileSource(layers: Layers): TileSource {
  const indexes = Object.entries(layers).map(([layerName, features]) => ({
    layerName,
    index: new GeoJSONVT({ type: "FeatureCollection", features }, INDEX_OPTIONS),
  }));
  return {
    async get({ z, x, y }, tileSize) {
      const scale = tileSize / INDEX_OPTIONS.extent;
      return new Map(
        indexes.map(({ layerName, index }) => {
          const features = index.getTile(z, x, y)?.features ?? [];
          return [layerName, features.map((feature) => convertFeature(feature, scale))];
        }),
      );
    },
  };
}
