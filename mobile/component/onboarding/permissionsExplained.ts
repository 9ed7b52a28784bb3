import { preference } from "@/store/preferences/preferencesSlice";

/** Permissions belong to the phone, so they are explained once, whoever signs in. */
export const permissionsExplained = preference("permissionsExplained", false);
