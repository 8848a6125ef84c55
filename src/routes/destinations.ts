import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from "@react-navigation/native";
import { MainStack, type MainParamList } from "./MainStack";
import { LINK_PREFIX, type Destination } from "./usePendingDestination";

const LINK_CONFIG = {
  initialRouteName: "Tabs",
  screens: createPathConfigForStaticNavigation(MainStack) ?? {},
} as const;

export const LINKING: LinkingOptions<MainParamList> = {
  prefixes: [LINK_PREFIX],
  config: LINK_CONFIG,
  // usePendingDestination receives the links instead, so that they survive a sign-in.
  getInitialURL: () => null,
  subscribe: () => undefined,
};

export function openDestination(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  destination: Destination,
): void {
  if (destination.type === "alert") {
    navigation.navigate("Tabs", { screen: "Alerts" }, { pop: true });
    navigation.navigate("AlertDetail", { alertId: destination.alertId });
    return;
  }
  const state = getStateFromPath<MainParamList>(destination.path, LINK_CONFIG);
  const action = state && getActionFromState(state, LINK_CONFIG);
  if (action) navigation.dispatch(action);
}
