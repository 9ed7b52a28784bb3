import type { Photo } from "@passport/core/wire/photos";
import type { Stored } from "../../database/columns";
import type { Synced } from "../tables";

export type PhotoRow = Stored<Omit<Photo, "storagePath">> & Synced;

export interface PhotoTables {
  photos: PhotoRow;
}

export const photoOf = (row: PhotoRow): Photo => ({
  ...row,
  isPublic: row.isPublic === 1,
  storagePath: `/photos/${row.id}/file`,
});
