import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";
import type { ManagerOptions, Socket, SocketOptions } from "socket.io-client";
import type { BarcodeScanner } from "./BarcodeScanner";
import type { DatePickerProps } from "./DatePicker";
import type { DocumentPicker } from "./DocumentPicker";
import type { FileStorage } from "./FileStorage";
import type { LocationService } from "./LocationService";
import type { MapViewProps } from "./MapView";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { PdfViewProps } from "./PdfView";
import type { PhotoPicker } from "./PhotoPicker";
import type { PushService } from "./PushService";
import type { SecureStorage } from "./SecureStorage";

/** Everything that an entry point passes to `<App>`. */
export type AppDependencies = {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createSocket: (url: string, options: Partial<ManagerOptions & SocketOptions>) => Socket;
  barcodeScanner: BarcodeScanner;
  documentPicker: DocumentPicker;
  files: FileStorage;
  location: LocationService;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  push: PushService;
  secureStorage: SecureStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in an Android build without a maps key, where mounting the map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
};
