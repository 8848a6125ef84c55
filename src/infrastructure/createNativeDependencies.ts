import { getAdapter } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { io } from "socket.io-client";
import type { AppDependencies } from "../domain/dependencies/AppDependencies";
import { AndroidDatePicker } from "./datePicker/AndroidDatePicker";
import { IosDatePicker } from "./datePicker/IosDatePicker";
import { NativeMapView } from "./map/NativeMapView";
import { nativeBarcodeScanner } from "./nativeBarcodeScanner";
import { nativeDocumentPicker } from "./nativeDocumentPicker";
import { nativeFileStorage } from "./nativeFileStorage";
import { nativeLocation } from "./nativeLocation";
import { nativeNetwork } from "./nativeNetwork";
import { NativePdfView } from "./NativePdfView";
import { nativePhotoPicker } from "./nativePhotoPicker";
import { createNativePush } from "./nativePush";
import { nativeSecureStorage } from "./nativeSecureStorage";

export function createNativeDependencies(apiUrl: string): AppDependencies {
  const isAndroid = Platform.OS === "android";
  const isMapAvailable = !isAndroid || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

  return {
    apiUrl,
    // Only XMLHttpRequest streams a file from disk and reports upload progress.
    httpAdapter: getAdapter("xhr"),
    createSocket: io,
    barcodeScanner: nativeBarcodeScanner,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStorage,
    location: nativeLocation,
    network: nativeNetwork,
    photoPicker: nativePhotoPicker,
    push: createNativePush(),
    secureStorage: nativeSecureStorage,
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    MapView: isMapAvailable ? NativeMapView : null,
    PdfView: NativePdfView,
  };
}
