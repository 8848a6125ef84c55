import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AlertsScreen } from "../pages/alerts/AlertsScreen";
import { DevicesScreen } from "../pages/devices/DevicesScreen";
import { HoursScreen } from "../pages/hours/HoursScreen";
import { MapScreen } from "../pages/map/MapScreen";
import { ProfileScreen } from "../pages/profile/ProfileScreen";
import { TabBar } from "./tabBar/TabBar";

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Map: { screen: MapScreen, linking: "map" },
    Alerts: { screen: AlertsScreen, linking: "alerts" },
    Hours: { screen: HoursScreen, linking: "hours/:view?" },
    Devices: { screen: DevicesScreen, linking: "devices" },
    Profile: { screen: ProfileScreen, linking: "profile" },
  },
});
