import { getAdapter } from "axios";
import { use } from "react";
import { io } from "socket.io-client";
import { App } from "../../App";
import { writeStoredSession } from "../../src/auth/sessionStorage";
import type { AppDependencies } from "../../src/domain/dependencies/AppDependencies";
import { createDeviceFakes } from "../fakes/createDeviceFakes";
import { emulateFontScale, emulateHitSlop } from "./emulateNativeProps";
import { BrowserDatePicker } from "./fakes/BrowserDatePicker";
import { loadBrowserFileStorage } from "./fakes/browserFileStorage";
import { BrowserPdfView } from "./fakes/BrowserPdfView";
import { browserDocumentPicker, createBrowserPhotoPicker } from "./fakes/browserPickers";
import { browserSecureStorage } from "./fakes/browserSecureStorage";
import { installMissingApis } from "./installMissingApis";
import { LeafletMapView } from "./map/LeafletMapView";
import { preventClippedViewScrolling } from "./preventClippedViewScrolling";
import { connectPreviewControls, readDeviceSettings } from "./previewControls";
import { API_URL } from "./serverUrls";

const { fontScale, hasMap } = readDeviceSettings();
const deviceFakes = createDeviceFakes();
window.previewControls = connectPreviewControls(deviceFakes);
installMissingApis();
emulateHitSlop();
if (fontScale !== 1) emulateFontScale(fontScale);
preventClippedViewScrolling();

async function loadDependencies(): Promise<AppDependencies> {
  if (window.initialSession) await writeStoredSession(browserSecureStorage, window.initialSession);
  return {
    ...deviceFakes,
    apiUrl: API_URL,
    httpAdapter: deviceFakes.network.wrapAdapter(getAdapter("xhr")),
    createSocket: io,
    documentPicker: browserDocumentPicker,
    files: await loadBrowserFileStorage(),
    photoPicker: createBrowserPhotoPicker(deviceFakes.permissions.camera),
    secureStorage: browserSecureStorage,
    DatePicker: BrowserDatePicker,
    MapView: hasMap ? LeafletMapView : null,
    PdfView: BrowserPdfView,
  };
}

const dependenciesPromise = loadDependencies();

export function PreviewApp() {
  return <App dependencies={use(dependenciesPromise)} />;
}
