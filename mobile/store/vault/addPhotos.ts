import { type Photo, PHOTO_MOST_BYTES } from "@passport/core/wire/photos";
import { nowText } from "@/services/device/device";
import { dateTaken } from "@/services/photos/dateTaken";
import type { PhotoSource, PickedFile } from "@/services/photos/photoDevice";
import { digestOf, NoRoomError, preparePhoto } from "@/services/photos/preparePhoto";
import type { OpenAccount } from "@/services/services";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { commit } from "@/store/records/commit";
import { noteSpace } from "@/store/records/noteSpace";
import type { AppThunk } from "@/store/store";
import { copiesOf } from "./accountCopies";
import { keepForLater } from "./latePictures";
import { isDuplicate, recordPicture } from "./recordPicture";
import { selectTripForPhotos } from "./vaultSelectors";
import { type AddProblem, pictureHandled, picturesChosen } from "./vaultSlice";

type Place = Pick<Photo, "tripId" | "stopId">;

/** Where the open picker's pictures are to go. Android may kill the app behind the camera. */
const picking = noteSpace<Place>("picking");
export const pickingNote = (place: Place | undefined): ReturnType<typeof picking.edit> => picking.edit("place", place);

export const problemOf = (error: unknown): AddProblem => (error instanceof NoRoomError ? "storageFull" : "unreadable");

const addOne =
  (account: OpenAccount, place: Place, picked: PickedFile): AppThunk<Promise<AddProblem | null>> =>
  async (dispatch, getState, { device }) => {
    const original = await picked.read();
    const fingerprint = await digestOf(device.photos, original);
    if (isDuplicate(account, { ...place, fingerprint })) return "duplicate";

    const takenAt = await dateTaken(original, selectStopsById(getState())[place.stopId]?.timeZone ?? "UTC");
    const { full, thumb, width, height } = await preparePhoto(picked);
    if (full.length > PHOTO_MOST_BYTES) return "tooLarge";

    const facts = { ...place, width, height, fingerprint, takenAt, createdAt: nowText(device.clock) };
    if (await dispatch(recordPicture(account, { facts, full, thumb }))) return null;
    if (!account.closed.aborted) return "storageFull";
    await dispatch(keepForLater(account, { facts, full, thumb }));
    return null;
  };

const addAll =
  (account: OpenAccount, place: Place, pictures: readonly PickedFile[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    void dispatch(commit(() => ({ notes: [pickingNote(undefined)] }), account));
    const badgeIds = (): string[] => Object.keys(account.ledger.view().records.badge);
    if (pictures.length > 0 && !account.closed.aborted) dispatch(picturesChosen(pictures.length));
    for (const picked of pictures) {
      await copiesOf(account, services).addingTurn.runExclusive(async () => {
        const before = new Set(badgeIds());
        const problem = await dispatch(addOne(account, place, picked)).catch(problemOf);
        if (account.closed.aborted) return;
        const problems = problem ? [{ name: picked.name, problem }] : [];
        const newBadgeIds = badgeIds().filter((id) => !before.has(id));
        dispatch(pictureHandled({ added: problem ? 0 : 1, problems, newBadgeIds }));
      });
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
    const place = { tripId, stopId };
    await dispatch(commit(() => ({ notes: [pickingNote(place)] }), account));
    const picked = await device.photos.picker.pick(source, source === "library").catch(() => "unavailable" as const);
    onPicked?.(typeof picked === "string" ? picked : "closed");
    await dispatch(addAll(account, place, typeof picked === "string" ? [] : picked));
  };

/** Adds what was picked while the app was dead. */
export const recoverPicked =
  (account: OpenAccount): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const { place } = picking.in(account.ledger.view());
    const pictures = place ? await device.photos.picker.recover().catch(() => []) : [];
    if (place && pictures.length > 0) await dispatch(addAll(account, place, pictures));
  };
