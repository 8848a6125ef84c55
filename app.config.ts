import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const APPLICATION_ID = "com.sitewarden.app";
const CAMERA_EXPLANATION =
  "Sitewarden uses the camera to take photos for updates and your profile, and to scan asset tags.";
const PHOTOS_EXPLANATION = "Sitewarden attaches the photos you choose to updates and your profile.";
const LOCATION_EXPLANATION =
  "Sitewarden shows your position on the map and, if you turn on location sharing, tells supervisors which worksite you are on while the app is open.";

const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

/** expo-image-picker opens the camera on Android 9 (API 28) and older only with this permission. */
const withLegacyCameraStorage: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE") {
        Object.assign(attributes, {
          "android:maxSdkVersion": "28",
          "tools:replace": "android:maxSdkVersion",
        });
      }
    }
    return modConfig;
  });

const config: ExpoConfig = {
  name: "Sitewarden",
  slug: "sitewarden",
  scheme: "sitewarden",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#3D332E",
    },
    // The project template or a library declares these, for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_EXPLANATION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_EXPLANATION,
        photosPermission: PHOTOS_EXPLANATION,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_EXPLANATION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: "#EA7600", defaultChannel: "alerts" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#141210" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: androidMapsApiKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidMapsApiKey) },
};

export default withLegacyCameraStorage(config);
