import Constants from "expo-constants";

const built = (Constants.expoConfig?.extra ?? {}) as { apiUrl?: string; anonymousUrl?: string };

/** From PUBLIC_URL when the app was built. */
export const apiUrl = (built.apiUrl ?? "http://127.0.0.1:8066").replace(/\/+$/, "");
export const anonymousUrl = built.anonymousUrl ?? apiUrl;
