import type { Unzipped } from "fflate";
import { Map as LeafletMap } from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import type { MapViewProps } from "../../../src/domain/dependencies/MapView";
import { useTheme } from "../../../src/theme/ThemeProvider";
import { ArchiveTileLayer, fetchTileArchive } from "./ArchiveTileLayer";
import { LeafletMarker } from "./LeafletMarker";

const MAP_OPTIONS = {
  attributionControl: false,
  keyboard: false,
  zoomControl: false,
  zoomSnap: 0,
  maxZoom: 20,
  worldCopyJump: true,
};

/** Replaces react-native-maps, which has no browser implementation. */
export function LeafletMapView({
  targetCamera,
  animationDurationMs,
  markers,
  onCameraChange,
  onPress,
  onTileError,
}: MapViewProps) {
  const { colorScheme, colors } = useTheme();
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [initialCamera] = useState(targetCamera);
  const [archive, setArchive] = useState<Unzipped | null>(null);
  const reportCamera = useEffectEvent(onCameraChange);
  const reportPress = useEffectEvent(onPress);
  const reportTileError = useEffectEvent(onTileError);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = new LeafletMap(container, { ...MAP_OPTIONS, ...initialCamera });
      const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(createdMap);
      return () => {
        resizeObserver.disconnect();
        createdMap.remove();
      };
    },
    [initialCamera],
  );

  useEffect(() => {
    map?.on("click", () => reportPress());
    map?.on("moveend", () => reportCamera({ center: map.getCenter().wrap(), zoom: map.getZoom() }));
  }, [map]);

  useEffect(() => {
    // flyTo divides by the size of the map, which is 0 in a hidden tab.
    const isVisible = Boolean(map?.getSize().x);
    const options = {
      animate: isVisible && animationDurationMs > 0,
      duration: animationDurationMs / 1000,
    };
    // Unlike setView, flyTo interrupts a running animation.
    map?.flyTo(targetCamera.center, targetCamera.zoom, options);
  }, [map, targetCamera, animationDurationMs]);

  useEffect(() => {
    fetchTileArchive().then(setArchive, () => reportTileError());
  }, []);

  useEffect(() => {
    if (!map || !archive) return;
    const layer = new ArchiveTileLayer(archive, colorScheme).addTo(map);
    return () => void layer.remove();
  }, [map, archive, colorScheme]);

  return (
    <>
      <div
        ref={attachMap}
        data-testid="map"
        style={{ position: "absolute", inset: 0, zIndex: 0, background: colors.background }}
      />
      {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
