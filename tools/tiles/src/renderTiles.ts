import { createRequire } from "node:module";
import Point from "@mapbox/point-geometry";
import { createCanvas, GlobalFonts, type Canvas } from "@napi-rs/canvas";
import { Labeler, paint, TileCache, View, type PreparedTile, type Zxy } from "protomaps-leaflet";
import { MAX_ZOOM, mercator, OVERVIEW_MAX_ZOOM, WORLD_MAX_ZOOM } from "./coverage";
import { createPngEncoder } from "./encodePng";
import type { Bounds, Layers } from "./geometry";
import { createLabelRules, createPaintRules, type Palette } from "./style";
import { createTileSource } from "./tileSource";

export type MapData = { view: View; extractBounds: Bounds };

const TILE_SIZE = 256;
const PIXEL_RATIO = 2;
export const TILE_PIXEL_SIZE = TILE_SIZE * PIXEL_RATIO;
/** Features and labels this far outside a tile can still reach into it. */
const PAINT_MARGIN = 16;
/** One vector tile serves the image tiles this many zoom levels below it. */
const VECTOR_ZOOM_OFFSET = 2;
const EDGE_FADE_WIDTH = 16;
const FONT_FAMILY = "MapLabel";
const FONT_MODULE = "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf";

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_MODULE), FONT_FAMILY);

export function createView(layers: Layers): View {
  const cache = new TileCache(createTileSource(layers), TILE_SIZE * 2 ** VECTOR_ZOOM_OFFSET);
  return new View(cache, MAX_ZOOM, VECTOR_ZOOM_OFFSET);
}

/** protomaps-leaflet declares the DOM's context type, which @napi-rs/canvas implements in part. */
function getContext(canvas: Canvas): CanvasRenderingContext2D {
  return canvas.getContext("2d") as unknown as CanvasRenderingContext2D;
}

async function loadTileData(view: View, tile: Zxy): Promise<Map<string, PreparedTile[]>> {
  return new Map([["", [await view.getDisplayTile(tile)]]]);
}

function getTileOrigin({ x, y }: Zxy): Point {
  return new Point(x * TILE_SIZE, y * TILE_SIZE);
}

/** Fades the map into `color` towards `bounds`, so that streets do not end at a hard edge. */
function fadeExtractEdges(
  context: CanvasRenderingContext2D,
  tile: Zxy,
  bounds: Bounds,
  color: string,
): void {
  const [west, south, east, north] = bounds;
  const origin = getTileOrigin(tile);
  const { x: left, y: top } = new Point(...mercator.px([west, north], tile.z)).sub(origin);
  const { x: right, y: bottom } = new Point(...mercator.px([east, south], tile.z)).sub(origin);
  for (const gradient of [
    context.createLinearGradient(left, top, left + EDGE_FADE_WIDTH, top),
    context.createLinearGradient(right, top, right - EDGE_FADE_WIDTH, top),
    context.createLinearGradient(left, top, left, top + EDGE_FADE_WIDTH),
    context.createLinearGradient(left, bottom, left, bottom - EDGE_FADE_WIDTH),
  ]) {
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, `${color}00`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  }
}

/** Yields a PNG image for each of `tiles`, which all belong to `zoom`. */
export async function* renderTiles(
  { view, extractBounds }: MapData,
  palette: Palette,
  zoom: number,
  tiles: Zxy[],
): AsyncGenerator<{ tile: Zxy; image: Buffer }> {
  const encodePng = createPngEncoder(palette);
  const paintRules = createPaintRules(palette);
  const labelRules = createLabelRules(palette, FONT_FAMILY);
  // All labels are placed before any tile is painted, so that tile edges do not cut them.
  const labeler = new Labeler(zoom, getContext(createCanvas(1, 1)), labelRules, Infinity);
  for (const tile of tiles) labeler.add(await loadTileData(view, tile));

  for (const tile of tiles) {
    const canvas = createCanvas(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
    const context = getContext(canvas);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.fillStyle = zoom <= WORLD_MAX_ZOOM ? palette.water : palette.land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    const origin = getTileOrigin(tile);
    const paintBox = {
      minX: origin.x - PAINT_MARGIN,
      minY: origin.y - PAINT_MARGIN,
      maxX: origin.x + TILE_SIZE + PAINT_MARGIN,
      maxY: origin.y + TILE_SIZE + PAINT_MARGIN,
    };
    const tileData = await loadTileData(view, tile);
    paint(context, zoom, tileData, labeler.index, paintRules, paintBox, origin, false);
    if (zoom > OVERVIEW_MAX_ZOOM) fadeExtractEdges(context, tile, extractBounds, palette.land);
    yield { tile, image: await encodePng(canvas) };
  }
}
