import { mkdir } from "node:fs/promises";
import { SingleBar } from "cli-progress";
import { program } from "commander";
import type { Zippable } from "fflate";
import type { Zxy } from "protomaps-leaflet";
import { getCoveredAreas, listTiles, MAX_ZOOM, planTileRanges } from "./coverage";
import { buildExtractLayers } from "./extractLayers";
import { InputError } from "./InputError";
import { readExtract } from "./readExtract";
import { readSites } from "./readSites";
import { createView, renderTiles, type MapData } from "./renderTiles";
import { PALETTES } from "./style";
import { loadWorldLayers } from "./worldLayers";
import { MAX_TILE_COUNT, writeTileSet } from "./writeTileSet";

type Options = { extract: string; sites: string; outputDirectory: string };

async function renderThemes(
  mapData: MapData,
  tilesByZoom: Zxy[][],
  tileCount: number,
): Promise<Zippable> {
  const images: Zippable = {};
  const progressBar = new SingleBar({
    format: "[{bar}] {value}/{total} tiles, {theme} zoom {zoom}",
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  progressBar.start(tileCount, 0, { theme: "light", zoom: 0 });
  for (const [theme, palette] of Object.entries(PALETTES)) {
    for (const [zoom, tiles] of tilesByZoom.entries()) {
      for await (const { tile, image } of renderTiles(mapData, palette, zoom, tiles)) {
        // react-native-maps reads tile files without an extension.
        images[`${theme}/${zoom}/${tile.x}/${tile.y}`] = image;
        progressBar.increment({ theme, zoom });
      }
    }
  }
  progressBar.stop();
  return images;
}

async function generateTiles(options: Options): Promise<void> {
  console.log(`Reading ${options.extract}`);
  const extract = await readExtract(options.extract);
  const sites = await readSites(options.sites, extract.bounds);
  const ranges = planTileRanges(sites);
  const tilesByZoom = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => listTiles(ranges, zoom));
  const tileCount = tilesByZoom.flat().length * Object.keys(PALETTES).length;
  if (tileCount > MAX_TILE_COUNT) {
    throw new InputError(
      `${sites.length} sites need ${tileCount} tiles; the limit is ${MAX_TILE_COUNT}.`,
    );
  }
  await mkdir(options.outputDirectory, { recursive: true }).catch((error: Error) => {
    throw new InputError(`Cannot create --output-directory: ${error.message}`);
  });

  console.log("Indexing map layers");
  const view = createView({ ...loadWorldLayers(), ...buildExtractLayers(extract) });
  const images = await renderThemes(
    { view, extractBounds: extract.bounds },
    tilesByZoom,
    tileCount,
  );
  const coverage = getCoveredAreas(ranges, extract.bounds);
  const byteCount = await writeTileSet(options.outputDirectory, images, coverage);
  const megabytes = (byteCount / 1e6).toFixed(1);
  console.log(`Wrote tiles.zip (${megabytes} MB) and tiles.json to ${options.outputDirectory}`);
}

program
  .name("npm run generate:tiles --")
  .description("Renders the app's light and dark map tiles.")
  .option(
    "--extract <path>",
    "OpenStreetMap extract (.osm.pbf)",
    "tools/tiles/data/helsinki.osm.pbf",
  )
  .option(
    "--sites <path>",
    "CSV file with lat and lng columns",
    "tools/tiles/data/helsinki-sites.csv",
  )
  .option("--output-directory <path>", "directory for tiles.zip and tiles.json", "assets")
  .parse();

try {
  await generateTiles(program.opts<Options>());
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  program.error(`error: ${error.message}`);
}
