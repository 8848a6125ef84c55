import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  getStateFromPath,
  StackActions,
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

/** Screens are pushed: `navigate` would reuse an open one and discard the text typed in it. */
export function openDestination(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  destination: Destination,
): void {
  if (destination.type === "alert") {
    // A form with changes blocks this step, and stays below the alert.
    navigation.navigate("Tabs", { screen: "Alerts" }, { pop: true });
    navigation.dispatch(StackActions.push("AlertDetail", { alertId: destination.alertId }));
    return;
  }
  const state = getStateFromPath<MainParamList>(destination.path, LINK_CONFIG);
  if (!state) return;
  const [, routeAboveTabs] = state.routes;
  const action = routeAboveTabs
    ? StackActions.push(routeAboveTabs.name, routeAboveTabs.params)
    : getActionFromState(state, LINK_CONFIG);
  if (action) navigation.dispatch(action);
}
