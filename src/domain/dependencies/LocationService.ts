import type { PermissionStatus } from "./PermissionStatus";

export type Position = { lat: number; lng: number };

/** Foreground location only. */
export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null if no position is available, as with location services switched off. */
  getPosition(): Promise<Position | null>;
  /** Resolves to a function that ends the subscription. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}
