import type { Point, Size } from "./geometry";

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 5;

/** Moves the content by `offset`, as far as it still covers the viewport. */
export function panZoom({ x, y, scale }: Zoom, offset: Point, viewport: Size): Zoom {
  "worklet";
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
    scale,
  };
}

/** Scales by `factor` around `focalPoint`, which is measured from the viewport's top left. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  "worklet";
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, viewport);
}
