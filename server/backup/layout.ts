/** The names inside a backup. */
export const ACCOUNTS = "accounts.sqlite";
export const READINGS = "readings.sqlite";
export const PHOTOS = "photos/";
