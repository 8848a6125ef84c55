import { useEffect, useEffectEvent, useState } from "react";
import { UrlTile } from "react-native-maps";
import tileManifest from "../../../assets/tiles.json";
import type { ColorScheme } from "../../theme/ThemeProvider";
import { getTileDirectory, unpackTiles } from "./tileStore";

type Props = { colorScheme: ColorScheme; onError: () => void };

export function BundledTiles({ colorScheme, onError }: Props) {
  const [unpackedScheme, setUnpackedScheme] = useState<ColorScheme | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    unpackTiles(colorScheme).then(
      () => setUnpackedScheme(colorScheme),
      () => reportError(),
    );
  }, [colorScheme]);

  const directoryUri = getTileDirectory(colorScheme).uri.replace(/\/$/, "");
  return (
    // Unlike LocalTile, an offline UrlTile scales a lower zoom level to replace a missing tile.
    <UrlTile
      // The overlay caches missing tiles, so it is remounted when unpacking completes.
      key={`${colorScheme}:${unpackedScheme}`}
      offlineMode
      tileCachePath={directoryUri}
      // Required, but never requested in offline mode.
      urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
      tileSize={tileManifest.tilePixelSize}
      maximumNativeZ={tileManifest.maxZoom}
      shouldReplaceMapContent
    />
  );
}
