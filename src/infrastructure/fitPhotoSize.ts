import type { Size } from "../domain/geometry";

const MAX_SIDE_PX = 1600;

/** Scales `size` down to a longest side of `MAX_SIDE_PX`. A smaller size is unchanged. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
