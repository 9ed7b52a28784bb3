import { fixFrom, type LocationAccess, type Locator } from "./locator";

const ACCESS: Record<PermissionState, LocationAccess> = { granted: "whileUsing", prompt: "unasked", denied: "denied" };

// Safari goes on answering "prompt" after a grant, so the answer to our own question is remembered.
let answered: LocationAccess | null = null;

// The browser's own API: expo-location's web watch loses fixes once its ids and the browser's differ.
export const platformLocator: Locator = {
  access: async () => {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? (answered ?? "unasked") : ACCESS[state];
  },
  askWhileUsing: async () => {
    answered = await new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve("whileUsing"),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "whileUsing"),
        { maximumAge: Infinity, timeout: 1000 },
      );
    });
  },
  askAlways: null,
  openSettings: null,
  watch: (onFix) => {
    const options = { enableHighAccuracy: true, maximumAge: 0 };
    const id = navigator.geolocation.watchPosition((reading) => onFix(fixFrom(reading)), null, options);
    return () => navigator.geolocation.clearWatch(id);
  },
  acceptsMocked: __DEV__,
};
