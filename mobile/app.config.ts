import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";
import { require as requireTypeScript } from "tsx/cjs/api";
import type * as Tokens from "./theme/tokens";

// Expo compiles this file, but not the files that it imports.
const { colors } = requireTypeScript("./theme/tokens.ts", __filename) as typeof Tokens;

const APP_ID = "app.routestamp.passport";
const { PUBLIC_URL, ANONYMOUS_URL, GOOGLE_MAPS_API_KEY } = process.env;

const config: ExpoConfig = {
  name: "Route Stamp Passport",
  slug: "route-stamp-passport",
  version: "0.1.0",
  scheme: "routestamp",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // expo-secure-store's rules keep all files out of a backup, but not the preferences that hold the geofences.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colors.primary },
    // Expo's template adds it for the developer menu.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: colors.primary },
  plugins: [
    "expo-font",
    "expo-sqlite",
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 200, backgroundColor: colors.primary }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location verifies each stamp and guides you to the next stop.",
        locationAlwaysAndWhenInUsePermission: "Arrival alerts tell you that a stop is near while the app is closed.",
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes photos for your vault and your profile.",
        photosPermission: "The photos that you choose go into your vault or onto your profile.",
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: PUBLIC_URL, anonymousUrl: ANONYMOUS_URL, hasAndroidMapKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

// expo-notifications adds it, but arrival alerts are local and nothing is ever pushed.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

// expo-task-manager adds background fetch, which geofences do not need.
const withoutBackgroundFetch: ConfigPlugin = (app) =>
  withInfoPlist(app, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return plist;
  });

export default withoutBackgroundFetch(withoutPush(config));
