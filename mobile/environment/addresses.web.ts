import Constants from "expo-constants";

const built = (Constants.expoConfig?.extra ?? {}) as { anonymousUrl?: string };

/** The server that serves the web build is also its API. */
export const apiUrl = window.location.origin;
export const anonymousUrl = built.anonymousUrl ?? apiUrl;
