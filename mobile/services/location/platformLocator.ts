import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { fixFrom, type Locator } from "./locator";

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android otherwise waits for movement, and a traveller at a stop stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Without a network, Android's dialog rejects the watch although GPS works.
  mayShowUserSettingsDialog: false,
};

export const platformLocator: Locator = {
  access: async () => {
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? "unasked" : "denied";
    if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
    // The background query throws in Expo Go, which has no background location.
    const background = await Location.getBackgroundPermissionsAsync().catch(() => null);
    return background?.granted ? "always" : "whileUsing";
  },
  askWhileUsing: async () => {
    await Location.requestForegroundPermissionsAsync();
  },
  askAlways: async () => {
    await Location.requestBackgroundPermissionsAsync();
  },
  openSettings: (access) =>
    access === "off" && Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
  watch: (onFix, onTrouble) => {
    const started = Location.watchPositionAsync(WATCH, (reading) => onFix(fixFrom(reading)), onTrouble).catch(
      onTrouble,
    );
    return () => void started.then((subscription) => subscription?.remove());
  },
  acceptsMocked: __DEV__,
};
