import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { MapMarker, MapViewProps } from "../../domain/dependencies/MapView";
import type { Camera } from "../../domain/map/projection";
import { useTheme } from "../../theme/ThemeProvider";
import { BundledTiles } from "./BundledTiles";
import { convertCameraToRegion, convertRegionToCamera } from "./region";

function NativeMarker({ marker }: { marker: MapMarker }) {
  const { position, size, anchor } = marker;
  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      // Android reads anchor; iOS reads centerOffset.
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      centerOffset={{ x: size.width / 2 - anchor.x, y: size.height / 2 - anchor.y }}
      zIndex={marker.zIndex}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false} style={size}>
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  size,
  targetCamera,
  animationDurationMs,
  markers,
  onCameraChange,
  onPress,
  onTileError,
}: MapViewProps) {
  const { colorScheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialRegion] = useState(() => convertCameraToRegion(targetCamera, size));

  const moveCamera = useEffectEvent((camera: Camera) => {
    mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), animationDurationMs);
  });
  useEffect(() => {
    if (isMapReady) moveCamera(targetCamera);
  }, [isMapReady, targetCamera]);

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // iOS has no "none" type; there the tile overlay replaces the vendor's map.
      mapType={Platform.OS === "android" ? "none" : "standard"}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={(region) => onCameraChange(convertRegionToCamera(region, size))}
      onPress={onPress}
    >
      <BundledTiles colorScheme={colorScheme} onError={onTileError} />
      {markers.map((marker) => (
        <NativeMarker key={`${colorScheme}:${marker.key}`} marker={marker} />
      ))}
    </MapView>
  );
}
