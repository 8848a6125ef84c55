import type { Feature, Geometry, LineString } from "geojson";
import { buildCoastLayers } from "./coastlines";
import { createFeature, mergeLines, type Layers, type Line } from "./geometry";
import type { Extract, Tags } from "./readExtract";

const HIGHWAY_PATTERNS = Object.entries({
  majorRoads: /^(motorway|trunk|primary|secondary)/,
  minorRoads: /^(tertiary|residential|unclassified|living_street|pedestrian)/,
  serviceRoads: /^(service|track)$/,
  paths: /^(footway|path|cycleway)$/,
});
const DISTRICT_PATTERN = /^(suburb|neighbourhood|village|hamlet)$/;
const PARK_PATTERN =
  /^(park|garden|pitch|grass|forest|wood|meadow|scrub|cemetery|recreation_ground)$/;

function getLineLayerName({
  natural,
  highway,
  footway,
  area,
  railway,
  waterway,
}: Tags): string | null {
  if (natural === "coastline") return "coastlines";
  if (railway === "rail") return "railways";
  if (waterway) return "waterways";
  // The footway tag marks pavements and crossings, which duplicate their road.
  if (!highway || footway || area === "yes") return null;
  return HIGHWAY_PATTERNS.find(([, pattern]) => pattern.test(highway))?.[0] ?? null;
}

function getAreaLayerName({ building, natural, leisure, landuse }: Tags): string | null {
  if (building) return "buildings";
  if (natural === "water") return "water";
  const isPark = [leisure, landuse, natural].some((value = "") => PARK_PATTERN.test(value));
  return isPark ? "parks" : null;
}

function getLayerName({ type }: Geometry, tags: Tags): string | null {
  if (tags.tunnel === "yes" || tags.location === "underground" || tags.indoor) return null;
  if (type === "Point") return DISTRICT_PATTERN.test(tags.place ?? "") ? "districts" : null;
  if (type === "LineString") return getLineLayerName(tags);
  return type.endsWith("Polygon") ? getAreaLayerName(tags) : null;
}

function getLine(feature: Feature): Line {
  return (feature.geometry as LineString).coordinates as Line;
}

/** OpenStreetMap splits a street at its junctions; merged segments are long enough for a label. */
function mergeNamedRoads(roads: Feature[] = []): Feature[] {
  const linesByName = new Map<string, Line[]>();
  for (const road of roads) {
    const name: string | undefined = road.properties?.name;
    if (name) linesByName.set(name, [...(linesByName.get(name) ?? []), getLine(road)]);
  }
  const namedRoads = [...linesByName].flatMap(([name, lines]) =>
    mergeLines(lines).map((coordinates) =>
      createFeature({ type: "LineString", coordinates }, { name }),
    ),
  );
  return [...namedRoads, ...roads.filter((road) => !road.properties?.name)];
}

export function buildExtractLayers({ bounds, features }: Extract): Layers {
  const layers: Layers = {};
  for (const feature of features) {
    const layerName = feature.geometry && getLayerName(feature.geometry, feature.properties ?? {});
    if (layerName) (layers[layerName] ??= []).push(feature);
  }
  const { coastlines = [], majorRoads, minorRoads, ...otherLayers } = layers;
  return {
    ...otherLayers,
    ...buildCoastLayers(coastlines.map(getLine), bounds),
    majorRoads: mergeNamedRoads(majorRoads),
    minorRoads: mergeNamedRoads(minorRoads),
  };
}
