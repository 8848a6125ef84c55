import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { Position } from "../../domain/dependencies/LocationService";
import { useDependencies } from "../../hooks/useDependencies";
import { useIsForeground } from "../../hooks/useIsForeground";

export type PositionError = "permissionDenied" | "unavailable";

type State = { isEnabled: boolean; position?: Position; error?: PositionError };

/** Tracks the phone's position while the toggle is on and the map is visible. */
export function useOwnPosition(onFirstPosition: (position: Position) => void) {
  const { location } = useDependencies();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [state, setState] = useState<State>({ isEnabled: false });
  const isTracking = state.isEnabled && isFocused && isForeground;

  const applyState = useEffectEvent((nextState: State) => {
    if (nextState.position && !state.position) onFirstPosition(nextState.position);
    setState(nextState);
  });

  useEffect(() => {
    if (!isTracking) return;
    let isCancelled = false;
    const reportPosition = (position: Position) => {
      if (!isCancelled) applyState({ isEnabled: true, position });
    };
    const reportError = (error: PositionError) => {
      if (!isCancelled) applyState({ isEnabled: false, error });
    };

    async function startTracking(): Promise<(() => void) | void> {
      // The permission can be revoked while the app is in the background.
      if ((await location.getPermission()) !== "granted") return reportError("permissionDenied");
      const position = await location.getPosition();
      if (!position) return reportError("unavailable");
      reportPosition(position);
      return location.watchPosition(reportPosition);
    }

    const subscription = startTracking().catch(() => reportError("unavailable"));
    return () => {
      isCancelled = true;
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isTracking, location]);

  async function toggleTracking(): Promise<void> {
    if (state.isEnabled) return setState({ isEnabled: false });
    const isGranted = (await location.requestPermission()) === "granted";
    setState(isGranted ? { isEnabled: true } : { isEnabled: false, error: "permissionDenied" });
  }

  function dismissError(): void {
    if (state.error) setState({ isEnabled: false });
  }

  return { ...state, toggleTracking, dismissError };
}
