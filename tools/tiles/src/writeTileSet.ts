import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { zipSync, type Zippable } from "fflate";
import { MAX_ZOOM, type CoveredArea } from "./coverage";
import { TILE_PIXEL_SIZE } from "./renderTiles";

/** The limit of a zip archive without the Zip64 extension, which fflate does not write. */
export const MAX_TILE_COUNT = 65_535;
/** A constant modification time makes the archive's hash depend only on its tiles. */
const ENTRY_TIME = "2000-01-01T00:00:00";

/** Writes tiles.zip and its manifest, tiles.json. Resolves to the archive's size in bytes. */
export async function writeTileSet(
  outputDirectory: string,
  images: Zippable,
  coverage: CoveredArea[],
): Promise<number> {
  // Level 0 stores the entries, so that the phone unpacks them without inflating.
  const archive = zipSync(images, { level: 0, mtime: ENTRY_TIME });
  const archiveHash = createHash("sha256").update(archive).digest("hex").slice(0, 16);
  const manifest = { archiveHash, tilePixelSize: TILE_PIXEL_SIZE, maxZoom: MAX_ZOOM, coverage };
  await writeFile(join(outputDirectory, "tiles.zip"), archive);
  await writeFile(join(outputDirectory, "tiles.json"), `${JSON.stringify(manifest)}\n`);
  return archive.length;
}
