import type { Position } from "./LocationService";

export type MapViewProps = { initialCenter: Position };
