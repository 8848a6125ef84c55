import { io } from "socket.io-client";
import { createDeviceFakes } from "../../dev/fakes/createDeviceFakes";
import type { AppDependencies } from "../../src/domain/dependencies/AppDependencies";
import { NativeMapView } from "../../src/infrastructure/map/NativeMapView";
import { createFakeDatePicker } from "./fakes/fakeDatePicker";
import { createFakeDocumentPicker } from "./fakes/fakeDocumentPicker";
import { createFakeFileStorage } from "./fakes/fakeFileStorage";
import { FakePdfView } from "./fakes/FakePdfView";
import { createFakePhotoPicker } from "./fakes/fakePhotoPicker";
import { createFakeSecureStorage } from "./fakes/fakeSecureStorage";
import { nodeHttpAdapter } from "./nodeHttpAdapter";

type Options = Partial<
  Pick<AppDependencies, "apiUrl" | "httpAdapter" | "createSocket" | "MapView">
>;

/**
 * Creates one simulated phone: `AppDependencies` with the controls of its fakes. Rendering twice
 * with the same object simulates a restart. Pass the `apiUrl` of a server, or a fake `httpAdapter`.
 */
export function createTestDependencies({
  apiUrl = "http://api.invalid",
  httpAdapter = nodeHttpAdapter,
  createSocket = io,
  MapView = NativeMapView,
}: Options = {}) {
  const deviceFakes = createDeviceFakes();
  const files = createFakeFileStorage();
  const datePicker = createFakeDatePicker();

  const dependencies = {
    ...deviceFakes,
    apiUrl,
    httpAdapter: deviceFakes.network.wrapAdapter(httpAdapter),
    createSocket,
    documentPicker: createFakeDocumentPicker(files),
    files,
    photoPicker: createFakePhotoPicker(files, deviceFakes.permissions.camera),
    secureStorage: createFakeSecureStorage(),
    DatePicker: datePicker.DatePicker,
    MapView,
    PdfView: FakePdfView,
  } satisfies AppDependencies;

  return { ...dependencies, datePicker };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
