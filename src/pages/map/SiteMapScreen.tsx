import { useState, type ComponentType } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { MapViewProps } from "../../domain/dependencies/MapView";
import {
  useSiteLocationsQuery,
  useSitesQuery,
  type SiteLocation,
} from "../../services/siteService";
import { MapFooter } from "./MapFooter";
import { MapOverlay } from "./MapOverlay";
import { SiteListSheet, type SiteListOptions } from "./SiteListSheet";
import { SiteMap } from "./SiteMap";
import { SiteSheet } from "./SiteSheet";
import { useMapCamera } from "./useMapCamera";
import { useOwnPosition } from "./useOwnPosition";

/** The camera starts to move before the site sheet is measured. */
const ESTIMATED_SHEET_HEIGHT = 360;

type Props = { MapView: ComponentType<MapViewProps> };

export function SiteMapScreen({ MapView }: Props) {
  const sitesQuery = useSitesQuery();
  const { data: siteLocations = [] } = useSiteLocationsQuery();
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const [listOptions, setListOptions] = useState<SiteListOptions | null>(null);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const camera = useMapCamera(siteLocations);
  const ownPosition = useOwnPosition((position) => {
    setSelectedSiteId(null);
    camera.showPosition(position);
  });
  const selectedSite = sitesQuery.data?.find((site) => site.id === selectedSiteId);

  function selectSite(site: SiteLocation) {
    Keyboard.dismiss();
    setListOptions(null);
    setSelectedSiteId(site.id);
    ownPosition.dismissError();
    camera.showSiteAboveSheet(site, sheetHeight);
  }

  function handleSheetHeightChange(height: number) {
    setSheetHeight(height);
    if (selectedSite && height > sheetHeight) camera.showSiteAboveSheet(selectedSite, height);
  }

  function clearSelection() {
    setSelectedSiteId(null);
    ownPosition.dismissError();
  }

  function openList(options: SiteListOptions) {
    clearSelection();
    setListOptions(options);
  }

  function showAllSites() {
    clearSelection();
    camera.showAllSites();
  }

  return (
    <View onLayout={camera.handleLayout} style={styles.screen}>
      <SiteMap
        MapView={MapView}
        camera={camera}
        sites={siteLocations}
        selectedSite={selectedSite}
        ownPosition={ownPosition.position}
        onSelectSite={selectSite}
        onListSites={(sites) => openList({ siteIds: new Set(sites.map((site) => site.id)) })}
        onPress={clearSelection}
      />
      <MapOverlay
        query={sitesQuery}
        hasStatusStrip={!selectedSite}
        positionError={ownPosition.error}
        onHeaderHeightChange={camera.setHeaderHeight}
        onOpenList={openList}
      />
      <MapFooter
        sheetHeight={selectedSite ? sheetHeight : 0}
        isPositionShown={ownPosition.isEnabled}
        onTogglePosition={ownPosition.toggleTracking}
        onShowAllSites={camera.hasSitesOutOfView ? showAllSites : undefined}
      />
      {selectedSite && (
        <SiteSheet
          site={selectedSite}
          updatedAt={sitesQuery.dataUpdatedAt}
          onHeightChange={handleSheetHeightChange}
          onClose={clearSelection}
        />
      )}
      {listOptions && (
        <SiteListSheet
          {...listOptions}
          query={sitesQuery}
          onSelectSite={selectSite}
          onClose={() => setListOptions(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
