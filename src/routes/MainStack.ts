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

// On iOS, `presentation: "modal"` would cover the app's sheets and toasts.
const MODAL_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export const MainStack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screenOptions: { headerShown: false },
  screens: {
    Tabs: MainTabs,
    AlertDetail: { screen: AlertDetailScreen, linking: "alerts/:alertId" },
    SiteDetail: { screen: SiteDetailScreen, linking: "sites/:siteId/:tab?" },
    PeopleOnSite: { screen: PeopleOnSiteScreen, linking: "sites/:siteId/people" },
    UpdateDetail: { screen: UpdateDetailScreen, linking: "updates/:updateId" },
    UnsentUpdates: { screen: UnsentUpdatesScreen, linking: "unsent-updates" },
    NewUpdate: { screen: NewUpdateScreen, options: MODAL_OPTIONS },
    PhotoViewer: { screen: PhotoViewerScreen, options: MODAL_OPTIONS },
    Appearance: AppearanceScreen,
    Document: { screen: DocumentScreen, linking: "documents/:documentId" },
    EditProfile: { screen: EditProfileScreen, options: MODAL_OPTIONS },
    UploadDocument: { screen: UploadDocumentScreen, options: MODAL_OPTIONS },
    DeviceDetail: { screen: DeviceDetailScreen, linking: "devices/:deviceId" },
    DeviceForm: { screen: DeviceFormScreen, options: MODAL_OPTIONS },
    RequestHandover: { screen: RequestHandoverScreen, options: MODAL_OPTIONS },
    DeviceScanner: { screen: DeviceScannerScreen, linking: "scanner", options: MODAL_OPTIONS },
    AssetTagScanner: { screen: AssetTagScannerScreen, options: MODAL_OPTIONS },
  },
});

export type MainParamList = StaticParamList<typeof MainStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
