import { useDependencies } from "../../hooks/useDependencies";
import { SiteListScreen } from "./SiteListScreen";
import { SiteMapScreen } from "./SiteMapScreen";

export function MapScreen() {
  const { MapView } = useDependencies();
  return MapView ? <SiteMapScreen MapView={MapView} /> : <SiteListScreen />;
}
