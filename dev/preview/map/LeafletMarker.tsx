import { DivIcon, Marker, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import type { MapMarker } from "../../../src/domain/dependencies/MapView";

/** Leaflet adds a marker's y coordinate to its z-index; this step exceeds any such coordinate. */
const Z_INDEX_STEP = 10_000;

type Props = { map: LeafletMap; marker: MapMarker };

export function LeafletMarker({ map, marker }: Props) {
  const { position, size, anchor, zIndex } = marker;
  const [container] = useState(() => document.createElement("div"));
  const handleClick = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const icon = new DivIcon({
      html: container,
      className: "",
      iconSize: [size.width, size.height],
      iconAnchor: [anchor.x, anchor.y],
    });
    const options = { icon, keyboard: false, zIndexOffset: zIndex * Z_INDEX_STEP };
    const layer = new Marker([position.lat, position.lng], options);
    layer.on("click", () => handleClick()).addTo(map);
    return () => void layer.remove();
  }, [
    map,
    container,
    position.lat,
    position.lng,
    size.width,
    size.height,
    anchor.x,
    anchor.y,
    zIndex,
  ]);

  return createPortal(<View style={size}>{marker.content}</View>, container);
}
