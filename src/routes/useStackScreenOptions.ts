import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import type { MainParamList } from "./MainStack";

const MODAL_SCREEN_NAMES: ReadonlySet<string> = new Set<keyof MainParamList>([
  "NewUpdate",
  "PhotoViewer",
  "EditProfile",
  "UploadDocument",
  "DeviceForm",
  "RequestHandover",
  "DeviceScanner",
  "AssetTagScanner",
]);

// On iOS, `presentation: "modal"` would cover the app's sheets and toasts.
const MODAL_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

/** Returns a stack's `screenOptions`. With Reduce Motion, screens fade instead of sliding. */
export function useStackScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return ({ route }: { route: { name: string } }): NativeStackNavigationOptions => ({
    headerShown: false,
    ...(MODAL_SCREEN_NAMES.has(route.name) && MODAL_OPTIONS),
    ...(isMotionReduced && { animation: "fade" }),
  });
}
