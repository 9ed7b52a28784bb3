import type { Photo } from "@passport/core/wire/photos";
import { nowText } from "@/services/device/device";
import { cameraTags } from "@/services/photos/cameraTags";
import type { PhotoSource, PickedFile } from "@/services/photos/photoDevice";
import { digestOf } from "@/services/photos/preparePhoto";
import type { OpenAccount } from "@/services/services";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { commit } from "@/store/records/commit";
import { noteSpace } from "@/store/records/noteSpace";
import type { AppThunk } from "@/store/store";
import { type Adding, addInTurn, addPicture } from "./addPicture";
import { addShot } from "./cameraShots";
import { isDuplicate } from "./recordPicture";
import { selectTripForPhotos } from "./vaultSelectors";
import { pictureHandled, picturesChosen } from "./vaultSlice";

type Place = Pick<Photo, "tripId" | "stopId"> & { source: PhotoSource };

/** Where the open picker's pictures are to go. Android may kill the app behind the camera. */
const picking = noteSpace<Place>("picking");
export const pickingNote = (place: Place | undefined): ReturnType<typeof picking.edit> => picking.edit("place", place);

const addOne =
  (account: OpenAccount, { tripId, stopId, source }: Place, picked: PickedFile): Adding =>
  async (dispatch, getState, { device }) => {
    const bytes = await picked.read();
    const fingerprint = await digestOf(device.photos, bytes);
    if (isDuplicate(account, { stopId, fingerprint })) return "duplicate";

    const { takenAt, orientation } = await cameraTags(bytes, selectStopsById(getState())[stopId]?.timeZone ?? "UTC");
    const origin = { tripId, stopId, fingerprint, takenAt, createdAt: nowText(device.clock) };
    if (source === "camera") return dispatch(addShot(account, origin, { picked, bytes, orientation }));
    return dispatch(addPicture(account, origin, picked));
  };

const addAll =
  (account: OpenAccount, place: Place, pictures: readonly PickedFile[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    void dispatch(commit(() => ({ notes: [pickingNote(undefined)] }), account));
    if (pictures.length > 0 && !account.closed.aborted) dispatch(picturesChosen(pictures.length));
    for (const picked of pictures) {
      const report = await dispatch(addInTurn(account, picked.name, addOne(account, place, picked)));
      if (report) dispatch(pictureHandled(report));
      await picked.discard().catch(() => undefined);
    }
  };

export type PickEnd = "closed" | "denied" | "unavailable" | "unstamped";

/** Opens the camera or the library. `onPicked` is told when that closes, and the pictures are then added one by one. */
export const addPhotos =
  (stopId: string, source: PhotoSource, onPicked?: (end: PickEnd) => void): AppThunk<Promise<void>> =>
  async (dispatch, getState, { account, device }) => {
    const tripId = selectTripForPhotos(getState(), stopId);
    if (!account || !tripId) return onPicked?.("unstamped");
    const place = { tripId, stopId, source };
    await dispatch(commit(() => ({ notes: [pickingNote(place)] }), account));
    const picked = await device.photos.picker.pick(source, source === "library").catch(() => "unavailable" as const);
    onPicked?.(typeof picked === "string" ? picked : "closed");
    await dispatch(addAll(account, place, typeof picked === "string" ? [] : picked));
  };

/** Adds what was picked while the app was dead. With no picker open at the time, the picker's copies are only litter. */
export const recoverPicked =
  (account: OpenAccount): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device: { photos } }) => {
    const { place } = picking.in(account.ledger.view());
    if (!place) return photos.picker.dropLeftovers().catch(() => undefined);
    const pictures = await photos.picker.recover().catch(() => []);
    if (pictures.length > 0) await dispatch(addAll(account, place, pictures));
  };
