import type { LocationService, Position } from "../../src/domain/dependencies/LocationService";
import { createEmitter } from "./createEmitter";
import type { FakePermission } from "./fakePermission";

const CENTRAL_HELSINKI: Position = { lat: 60.1712, lng: 24.9441 };

interface FakeLocation extends LocationService {
  /** Null simulates location services that are switched off. */
  setPosition(position: Position | null): void;
}

export function createFakeLocation(permission: FakePermission): FakeLocation {
  const changes = createEmitter<Position>();
  let currentPosition: Position | null = CENTRAL_HELSINKI;

  async function getPosition(): Promise<Position | null> {
    return (await permission.getPermission()) === "granted" ? currentPosition : null;
  }

  return {
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    getPosition,
    async watchPosition(listener) {
      const position = await getPosition();
      if (position) listener(position);
      return changes.subscribe(listener);
    },
    setPosition(position) {
      currentPosition = position;
      if (position) changes.emit(position);
    },
  };
}
