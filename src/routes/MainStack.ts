import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AlertDetailScreen } from "../pages/alerts/AlertDetailScreen";
import { DeviceDetailScreen } from "../pages/devices/detail/DeviceDetailScreen";
import { DeviceFormScreen } from "../pages/devices/inventory/DeviceFormScreen";
import { RequestHandoverScreen } from "../pages/devices/requests/RequestHandoverScreen";
import { AssetTagScannerScreen } from "../pages/devices/scanner/AssetTagScannerScreen";
import { DeviceScannerScreen } from "../pages/devices/scanner/DeviceScannerScreen";
import { DocumentScreen } from "../pages/documents/DocumentScreen";
import { UploadDocumentScreen } from "../pages/documents/UploadDocumentScreen";
import { AppearanceScreen } from "../pages/profile/AppearanceScreen";
import { EditProfileScreen } from "../pages/profile/EditProfileScreen";
import { PeopleOnSiteScreen } from "../pages/presence/PeopleOnSiteScreen";
import { SiteDetailScreen } from "../pages/site/SiteDetailScreen";
import { NewUpdateScreen } from "../pages/updates/NewUpdateScreen";
import { PhotoViewerScreen } from "../pages/updates/PhotoViewerScreen";
import { UnsentUpdatesScreen } from "../pages/updates/UnsentUpdatesScreen";
import { UpdateDetailScreen } from "../pages/updates/UpdateDetailScreen";
import { MainTabs } from "./MainTabs";

export const MainStack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screens: {
    Tabs: MainTabs,
    AlertDetail: { screen: AlertDetailScreen, linking: "alerts/:alertId" },
    SiteDetail: { screen: SiteDetailScreen, linking: "sites/:siteId/:tab?" },
    PeopleOnSite: { screen: PeopleOnSiteScreen, linking: "sites/:siteId/people" },
    UpdateDetail: { screen: UpdateDetailScreen, linking: "updates/:updateId" },
    UnsentUpdates: { screen: UnsentUpdatesScreen, linking: "unsent-updates" },
    NewUpdate: NewUpdateScreen,
    PhotoViewer: PhotoViewerScreen,
    Appearance: AppearanceScreen,
    Document: { screen: DocumentScreen, linking: "documents/:documentId" },
    EditProfile: EditProfileScreen,
    UploadDocument: UploadDocumentScreen,
    DeviceDetail: { screen: DeviceDetailScreen, linking: "devices/:deviceId" },
    DeviceForm: DeviceFormScreen,
    RequestHandover: RequestHandoverScreen,
    DeviceScanner: { screen: DeviceScannerScreen, linking: "scanner" },
    AssetTagScanner: AssetTagScannerScreen,
  },
});

export type MainParamList = StaticParamList<typeof MainStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
