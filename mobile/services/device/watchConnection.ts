import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { apiUrl } from "@/environment/addresses";
import type { Device } from "./device";

export const watchConnection: Device["watchConnection"] = (onChange) => {
  // Left alone, the iOS probe polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    reachabilityShortTimeout: 30_000,
    reachabilityLongTimeout: 10 * 60_000,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, details }) => {
    onChange({ online: isConnected !== false, metered: details?.isConnectionExpensive ?? true });
  });
  // iOS drops changes that happen in the background.
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    foreground.remove();
  };
};
