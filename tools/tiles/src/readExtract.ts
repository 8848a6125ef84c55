import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import type { Feature } from "geojson";
import { OSMTransform } from "osm-pbf-parser-node";
import osm2geojson from "osm2geojson-lite";
import type { Bounds } from "./geometry";
import { createReadError, InputError } from "./InputError";

export type Tags = Partial<Record<string, string>>;
export type Extract = { bounds: Bounds; features: Feature[] };

type OsmHeader = { type?: undefined; bbox?: Record<"left" | "bottom" | "right" | "top", number> };
type OsmWay = { type: "way"; refs: number[]; tags?: Tags };
type OsmElement = OsmHeader | OsmWay | { type: "node" | "relation"; id: number; tags?: Tags };

const DEGREES_PER_HEADER_UNIT = 1e-9;

async function readElements(path: string): Promise<OsmElement[]> {
  const blocks: OsmElement[][] = [];
  try {
    if ((await stat(path)).size === 0) throw new Error("the file is empty");
    await pipeline(
      createReadStream(path),
      new OSMTransform(),
      async (source: AsyncIterable<OsmElement[]>) => {
        for await (const block of source) blocks.push(block);
      },
    );
  } catch (error) {
    throw createReadError(path, "an .osm.pbf extract", error);
  }
  return blocks.flat();
}

/** Drops the nodes that lie outside the extract, and keeps an area's ring closed. */
function clipWay({ refs, tags }: OsmWay, nodeIds: Set<number>): number[] {
  const nodes = refs.filter((nodeId) => nodeIds.has(nodeId));
  const isArea = refs[0] === refs.at(-1) && tags?.natural !== "coastline";
  const isOpen = nodes.length > 2 && nodes[0] !== nodes.at(-1);
  return isArea && isOpen ? [...nodes, ...nodes.slice(0, 1)] : nodes;
}

/** Reads the whole .osm.pbf file at `path` into memory. */
export async function readExtract(path: string): Promise<Extract> {
  const elements = await readElements(path);
  const bbox = elements.find((element) => element.type === undefined)?.bbox;
  if (!bbox) {
    throw new InputError(
      `"${path}" has no header bounding box; create it with "osmium extract --set-bounds".`,
    );
  }

  const nodes = elements.flatMap((element) => (element.type === "node" ? [element] : []));
  const nodeIds = new Set(nodes.map((node) => node.id));
  const ways = elements
    .filter((element) => element.type === "way")
    .map((way) => ({ ...way, nodes: clipWay(way, nodeIds) }))
    .filter((way) => way.nodes.length > 1);
  const multipolygons = elements.filter(
    (element) => element.type === "relation" && element.tags?.type === "multipolygon",
  );
  const { features } = osm2geojson(
    { elements: [...nodes, ...ways, ...multipolygons] },
    { completeFeature: true, renderTagged: true, excludeWay: false },
  );
  const edges = [bbox.left, bbox.bottom, bbox.right, bbox.top];
  return { bounds: edges.map((edge) => edge * DEGREES_PER_HEADER_UNIT) as Bounds, features };
}
