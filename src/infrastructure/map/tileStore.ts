import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { unzipSync } from "fflate";
import tileManifest from "../../../assets/tiles.json";
import type { ColorScheme } from "../../theme/ThemeProvider";

/** File writes are synchronous, so unpacking yields to the event loop after this many. */
const WRITE_BATCH_SIZE = 16;

/** Tiles live in the document directory because the system evicts cached files one by one. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, "map-tiles");
}

export function getTileDirectory(colorScheme: ColorScheme): Directory {
  return new Directory(getRootDirectory(), tileManifest.archiveHash, colorScheme);
}

function deleteOutdatedTiles(): void {
  for (const entry of getRootDirectory().list()) {
    if (entry.name !== tileManifest.archiveHash) entry.delete();
  }
}

/** Returns `[path, content]` pairs. Entries are stored uncompressed, so nothing is inflated. */
async function readTiles(colorScheme: ColorScheme): Promise<[string, Uint8Array][]> {
  const asset = await Asset.fromModule(require("../../../assets/tiles.zip")).downloadAsync();
  const archive = await new File(asset.localUri ?? asset.uri).bytes();
  const prefix = `${colorScheme}/`;
  const entries = unzipSync(archive, { filter: ({ name }) => name.startsWith(prefix) });
  return Object.entries(entries).map(([name, content]) => [name.slice(prefix.length), content]);
}

/** Writes the tiles of `colorScheme` to `getTileDirectory`, unless an earlier call completed. */
export async function unpackTiles(colorScheme: ColorScheme): Promise<void> {
  const tileDirectory = getTileDirectory(colorScheme);
  const completionMarker = new File(tileDirectory, "complete");
  if (completionMarker.exists) return;

  tileDirectory.create({ intermediates: true, idempotent: true });
  deleteOutdatedTiles();
  for (const [index, [path, content]] of (await readTiles(colorScheme)).entries()) {
    if (index % WRITE_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const tileFile = new File(tileDirectory, path);
    tileFile.create({ intermediates: true, overwrite: true });
    tileFile.write(content);
  }
  completionMarker.create({ overwrite: true });
}
