import { useMemo, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Position } from "../../domain/dependencies/LocationService";
import type { Size } from "../../domain/geometry";
import { fitCamera, getZoomCorrection, isNearCamera } from "../../domain/map/camera";
import { containsPosition, getCameraBounds, type Camera } from "../../domain/map/projection";
import { getTabBarBottomOffset, TAB_BAR } from "../../theme/layout";

const SITE_ZOOM = 17;
const PIN_HEIGHT = 60;
/** The search bar and the enlarged pin of a selected site. */
const SELECTION_TOP_PADDING = 150;
/** A pin's name and the position button. */
const BOTTOM_PADDING = 102;
/** Half of a typical name pill. */
const HORIZONTAL_PADDING = 70;
/** The search bar and the status strip, until they are measured. */
const ESTIMATED_HEADER_HEIGHT = 116;

export type MapCamera = ReturnType<typeof useMapCamera>;

/** Frames all of `sites` until the user moves the map or another camera is requested. */
export function useMapCamera(sites: Position[]) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<Size>(windowSize);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [requestedCamera, setRequestedCamera] = useState<Camera | null>(null);
  const [lastReport, setLastReport] = useState<{ camera: Camera; targetCamera: Camera }>();

  const padding = {
    top: insets.top + headerHeight + PIN_HEIGHT,
    bottom: getTabBarBottomOffset(insets.bottom) + TAB_BAR.height + BOTTOM_PADDING,
    horizontal: HORIZONTAL_PADDING,
  };
  // Memoized by value, because a new identity moves the map.
  const { center, zoom } = fitCamera(sites, size, padding, SITE_ZOOM);
  const { lat, lng } = center;
  const overviewCamera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  const targetCamera = requestedCamera ?? overviewCamera;
  // A new target applies at once, so that its markers are mounted before the animation ends.
  const currentCamera =
    lastReport?.targetCamera === targetCamera ? lastReport.camera : targetCamera;
  const bounds = getCameraBounds(currentCamera, size);

  return {
    size,
    targetCamera,
    currentCamera,
    hasSitesOutOfView: sites.some((site) => !containsPosition(bounds, site)),
    fitPositions: (positions: Position[]) => fitCamera(positions, size, padding),
    setHeaderHeight,
    moveCamera: setRequestedCamera,
    // The copy has a new identity, which moves the map even if the overview was the last target.
    showAllSites: () => setRequestedCamera({ ...overviewCamera }),
    showPosition(position: Position) {
      setRequestedCamera(fitCamera([position], size, padding, currentCamera.zoom));
    },
    showSiteAboveSheet(site: Position, sheetHeight: number) {
      const sheetPadding = {
        ...padding,
        top: insets.top + SELECTION_TOP_PADDING,
        bottom: sheetHeight,
      };
      const maxZoom = Math.max(SITE_ZOOM, currentCamera.zoom);
      setRequestedCamera(fitCamera([site], size, sheetPadding, maxZoom));
    },
    handleCameraChange(camera: Camera) {
      setLastReport({ camera, targetCamera });
      const correctedCamera = getZoomCorrection(camera, size);
      if (correctedCamera) {
        setRequestedCamera(correctedCamera);
      } else if (sites.length > 0 && !isNearCamera(camera, targetCamera)) {
        // Keeps the target's identity, so that a new overview does not undo the user's gesture.
        setRequestedCamera((current) => current ?? targetCamera);
      }
    },
    handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A detached tab measures 0 × 0.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
