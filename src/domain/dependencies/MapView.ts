import type { ReactElement } from "react";
import type { Point, Size } from "../geometry";
import type { Camera } from "../map/projection";
import type { Position } from "./LocationService";

export type MapMarker = {
  /** Must change whenever `content` looks different: Android draws a marker as a cached bitmap. */
  key: string;
  position: Position;
  size: Size;
  /** The point that lies on `position`, in dp from the marker's top left corner. */
  anchor: Point;
  zIndex: number;
  /** Fills `size`, and carries the marker's accessibility props. */
  content: ReactElement;
  onPress?: () => void;
};

/** The view fills its parent and draws `markers` over the bundled tiles of the current theme. */
export type MapViewProps = {
  /** The size of the parent. */
  size: Size;
  /** The initial camera. The map also moves to it whenever the object's identity changes. */
  targetCamera: Camera;
  /** 0 moves the camera without an animation. */
  animationDurationMs: number;
  markers: MapMarker[];
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: Camera) => void;
  /** Called for a press outside every marker. */
  onPress: () => void;
  /** Called if the tile archive cannot be read or unpacked. Markers are still drawn. */
  onTileError: () => void;
};
