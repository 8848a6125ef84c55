import { Asset } from "expo-asset";
import { unzipSync, type Unzipped } from "fflate";
import { GridLayer, type Coords, type DoneCallback } from "leaflet";
import tileManifest from "../../../assets/tiles.json";
import type { ColorScheme } from "../../../src/theme/ThemeProvider";

/** The number of lower zoom levels that react-native-maps searches on Android. */
const MAX_FALLBACK_DEPTH = 3;
const { tilePixelSize } = tileManifest;

export async function fetchTileArchive(): Promise<Unzipped> {
  const response = await fetch(Asset.fromModule(require("../../../assets/tiles.zip")).uri);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

/** Draws the bundled tiles. As on a phone, a scaled ancestor replaces a missing tile. */
export class ArchiveTileLayer extends GridLayer {
  constructor(
    private readonly archive: Unzipped,
    private readonly colorScheme: ColorScheme,
  ) {
    super();
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = tilePixelSize;
    canvas.height = tilePixelSize;
    // Hides the seams between tiles at a fractional zoom, as leaflet.css does for <img> tiles.
    canvas.style.mixBlendMode = "plus-lighter";
    this.drawTile(canvas, coords).then(() => done(undefined, canvas), done);
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { x, y, z }: Coords): Promise<void> {
    for (let depth = 0; depth <= MAX_FALLBACK_DEPTH; depth++) {
      const content = this.archive[`${this.colorScheme}/${z - depth}/${x >> depth}/${y >> depth}`];
      if (!content) continue;
      const image = await createImageBitmap(new Blob([content.slice()]));
      const scale = 2 ** depth;
      const left = -(x % scale) * tilePixelSize;
      const top = -(y % scale) * tilePixelSize;
      const scaledSize = scale * tilePixelSize;
      canvas.getContext("2d")?.drawImage(image, left, top, scaledSize, scaledSize);
      return;
    }
  }
}
