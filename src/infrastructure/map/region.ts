import type { Region } from "react-native-maps";
import type { Size } from "../../domain/geometry";
import {
  getCameraBounds,
  projectPosition,
  TILE_SIZE,
  unprojectPoint,
  type Camera,
} from "../../domain/map/projection";

// Regions work on both platforms, whereas the library's own camera has no zoom on iOS.

export function convertCameraToRegion(camera: Camera, size: Size): Region {
  const { west, south, east, north } = getCameraBounds(camera, size);
  return {
    latitude: (south + north) / 2,
    // MapKit throws for a longitude outside ±180 or a span above 360.
    longitude: ((camera.center.lng + 540) % 360) - 180,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(360, east - west),
  };
}

export function convertRegionToCamera(region: Region, size: Size): Camera {
  const { latitude, longitude: lng, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const top = projectPosition({ lat: latitude + latitudeDelta / 2, lng }, 0);
  const bottom = projectPosition({ lat: latitude - latitudeDelta / 2, lng }, 0);
  return {
    center: unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }, 0),
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeSpan)),
  };
}
