import { useMemo, type ComponentType } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { Position } from "../../domain/dependencies/LocationService";
import type { MapViewProps } from "../../domain/dependencies/MapView";
import { triggerHaptic } from "../../feedback/haptics";
import { showToast } from "../../feedback/toasts";
import type { SiteLocation } from "../../services/siteService";
import { createClusterMarker } from "./markers/clusterMarker";
import { selectLabelledSites } from "./markers/labelPlacement";
import { createOwnPositionMarker } from "./markers/ownPositionMarker";
import {
  buildClusterIndex,
  getClusterSites,
  getVisibleItems,
  type SiteCluster,
} from "./markers/siteClusters";
import { createSiteMarker, type PinVariant } from "./markers/siteMarker";
import type { MapCamera } from "./useMapCamera";

const CAMERA_ANIMATION_MS = 350;

type Props = {
  MapView: ComponentType<MapViewProps>;
  camera: MapCamera;
  sites: SiteLocation[];
  selectedSite: SiteLocation | undefined;
  ownPosition: Position | undefined;
  onSelectSite: (site: SiteLocation) => void;
  /** Called for a cluster whose sites are too close together to separate by zooming. */
  onListSites: (sites: SiteLocation[]) => void;
  onPress: () => void;
};

function showTileErrorToast(): void {
  showToast({ tone: "warning", message: "Couldn’t load the street map. Check your free storage." });
}

export function SiteMap({
  MapView,
  camera,
  sites,
  selectedSite,
  ownPosition,
  onSelectSite,
  onListSites,
  onPress,
}: Props) {
  const isMotionReduced = useReducedMotion();
  const clusterIndex = useMemo(() => buildClusterIndex(sites), [sites]);

  function handleSitePress(site: SiteLocation) {
    triggerHaptic("selection");
    onSelectSite(site);
  }

  function handleClusterPress(cluster: SiteCluster) {
    triggerHaptic("selection");
    const clusterSites = getClusterSites(clusterIndex, cluster);
    const clusterCamera = camera.fitPositions(clusterSites);
    const isSeparable = clusterCamera.zoom >= clusterIndex.getClusterExpansionZoom(cluster.id);
    if (isSeparable) camera.moveCamera(clusterCamera);
    else onListSites(clusterSites);
  }

  const visibleItems = getVisibleItems(clusterIndex, camera.currentCamera, camera.size);
  // The selected site has a pin even while it is part of a cluster.
  const pinnedSites = visibleItems.sites
    .filter((site) => site.id !== selectedSite?.id)
    .concat(selectedSite ?? []);
  const labelledSites = selectLabelledSites(
    pinnedSites,
    visibleItems.clusters.map((cluster) => cluster.position),
    camera.currentCamera.zoom,
  );

  function getPinVariant(site: SiteLocation): PinVariant {
    if (site === selectedSite) return "selected";
    return labelledSites.includes(site) ? "labelled" : "unlabelled";
  }

  const markers = [
    ...visibleItems.clusters.map((cluster) =>
      createClusterMarker(cluster, () => handleClusterPress(cluster)),
    ),
    ...pinnedSites.map((site) =>
      createSiteMarker(site, getPinVariant(site), () => handleSitePress(site)),
    ),
    ...(ownPosition ? [createOwnPositionMarker(ownPosition)] : []),
  ];

  return (
    <MapView
      size={camera.size}
      targetCamera={camera.targetCamera}
      animationDurationMs={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
      markers={markers}
      onCameraChange={camera.handleCameraChange}
      onPress={onPress}
      onTileError={showTileErrorToast}
    />
  );
}
