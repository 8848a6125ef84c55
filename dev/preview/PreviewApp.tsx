import { getAdapter } from "axios";
import { use } from "react";
import { io } from "socket.io-client";
import { App } from "../../App";
import type { AppDependencies } from "../../src/domain/dependencies/AppDependencies";
import { createDeviceFakes } from "../fakes/createDeviceFakes";
import { BrowserDatePicker } from "./fakes/BrowserDatePicker";
import { loadBrowserFileStorage } from "./fakes/browserFileStorage";
import { BrowserPdfView } from "./fakes/BrowserPdfView";
import { browserDocumentPicker, createBrowserPhotoPicker } from "./fakes/browserPickers";
import { browserSecureStorage } from "./fakes/browserSecureStorage";
import { installMissingApis } from "./installMissingApis";
import { LeafletMapView } from "./map/LeafletMapView";
import { preventClippedViewScrolling } from "./preventClippedViewScrolling";
import { connectPreviewControls } from "./previewControls";
import { API_URL } from "./serverUrls";

const deviceFakes = createDeviceFakes();
window.previewControls = connectPreviewControls(deviceFakes);
installMissingApis();
preventClippedViewScrolling();

async function loadDependencies(): Promise<AppDependencies> {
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
    MapView: LeafletMapView,
    PdfView: BrowserPdfView,
  };
}

const dependenciesPromise = loadDependencies();

export function PreviewApp() {
  return <App dependencies={use(dependenciesPromise)} />;
}
