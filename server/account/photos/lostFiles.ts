import type { Services } from "../../services";
import { userWrite } from "../sync/userWrite";
import { findPhoto, type PhotoRow, updatePhoto } from "./photoRows";

const changeIfStill = (services: Services, seen: PhotoRow, changes: Partial<PhotoRow>): Promise<PhotoRow> =>
  userWrite(services, seen.userId, async (write) => {
    const row = await findPhoto(write, seen.id);
    return row?.seq === seen.seq ? updatePhoto(write, row, changes) : (row ?? seen);
  });

/** Back in the queue, so that a phone that still holds the file sends it again. The key stays, in case it turns up. */
export const markLost = (services: Services, photo: PhotoRow): Promise<PhotoRow> => {
  services.log("photo file missing");
  return changeIfStill(services, photo, { uploadState: "queued", receivedBytes: 0 });
};

/** As when a volume that was not mounted is back. */
export const markFound = (services: Services, photo: PhotoRow, size: number): Promise<PhotoRow> =>
  changeIfStill(services, photo, { uploadState: "done", receivedBytes: size, sizeBytes: size, upload: null });
