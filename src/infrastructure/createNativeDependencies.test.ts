import Constants from "expo-constants";
import { Platform } from "react-native";
import { createNativeDependencies } from "./createNativeDependencies";
import { NativeMapView } from "./map/NativeMapView";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("axios", () => ({ getAdapter: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-pdf", () => "Pdf");

test("provides the map when the build has an Android maps key", () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: true };

  expect(createNativeDependencies("https://example.com").MapView).toBe(NativeMapView);
});

test("provides the map only on iOS when the build has no Android maps key", () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: false };

  expect(createNativeDependencies("https://example.com").MapView).toBe(
    Platform.select({ ios: NativeMapView, android: null }),
  );
});
