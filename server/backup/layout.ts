/** The names inside a backup, which are those inside DATA_DIR. */
export const ACCOUNTS = "accounts.sqlite";
export const READINGS = "readings.sqlite";
export const PHOTOS = "photos/";
