import { listOf } from "@passport/core/sync/records";
import { type Photo, PHOTO_MOST_BYTES } from "@passport/core/wire/photos";
import { dateTaken } from "@/services/photos/dateTaken";
import { fileNote, fileNotesIn } from "@/services/photos/fileNotes";
import { noteFor } from "@/services/photos/photoCopies";
import type { PhotoSource, PickedFile } from "@/services/photos/photoDevice";
import { digestOf, preparePhoto } from "@/services/photos/preparePhoto";
import type { OpenAccount } from "@/services/services";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { commit } from "@/store/records/commit";
import { noteSpace } from "@/store/records/noteSpace";
import type { AppThunk } from "@/store/store";
import { copiesOf } from "./accountCopies";
import { selectTripForPhotos } from "./vaultSelectors";
import { type AddProblem, pictureHandled, picturesChosen } from "./vaultSlice";

type Place = Pick<Photo, "tripId" | "stopId">;

/** Where the open picker's pictures are to go. Android may kill the app behind the camera. */
const picking = noteSpace<Place>("picking");
export const pickingNote = (place: Place | undefined): ReturnType<typeof picking.edit> => picking.edit("place", place);

/** A photo that no phone is known to be able to send is completed by adding its picture again. */
const needsItsFile = ({ ledger }: OpenAccount, photo: Photo): boolean => {
  const note = fileNotesIn(ledger.view())[photo.id];
  return photo.uploadState !== "done" && (!note || note.failure?.cause === "damaged");
};

const addOne =
  (account: OpenAccount, place: Place, picked: PickedFile): AppThunk<Promise<AddProblem | null>> =>
  async (dispatch, getState, services) => {
    const { device } = services;
    const original = await picked.read();
    const fingerprint = await digestOf(device.photos, original);
    const earlier = listOf(account.ledger.view().records.photo).find(
      (photo) => photo.fingerprint === fingerprint && photo.stopId === place.stopId,
    );
    if (earlier && !needsItsFile(account, earlier)) return "duplicate";

    const takenAt = await dateTaken(original, selectStopsById(getState())[place.stopId]?.timeZone ?? "UTC");
    const { full, thumb, width, height } = await preparePhoto(picked);
    if (full.length > PHOTO_MOST_BYTES) return "tooLarge";
    const note = await noteFor(device.photos, full, false);

    const [id, copies] = [earlier?.id ?? device.newId(), copiesOf(account, services)];
    const record = commit((_view, { now: createdAt }) => {
      const body = { id, ...place, width, height, fingerprint, takenAt, createdAt };
      return { writes: earlier ? [] : [{ kind: "createPhoto", body }], notes: [fileNote(id, note)] };
    }, account);
    // The files come first, so that no record ever lacks them.
    const saved = await copies
      .save(id, "full", full)
      .then(() => copies.save(id, "thumb", thumb))
      .then(() => dispatch(record))
      .catch(() => null);
    if (saved?.ok) return null;
    await copies.remove(id).catch(() => undefined);
    return "storageFull";
  };

const addAll =
  (account: OpenAccount, place: Place, pictures: readonly PickedFile[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    void dispatch(commit(() => ({ notes: [pickingNote(undefined)] }), account));
    const badgeIds = (): string[] => Object.keys(account.ledger.view().records.badge);
    if (pictures.length > 0 && !account.closed.aborted) dispatch(picturesChosen(pictures.length));
    for (const picked of pictures) {
      await copiesOf(account, services).addingTurn.runExclusive(async () => {
        if (account.closed.aborted) return;
        const before = new Set(badgeIds());
        const problem = await dispatch(addOne(account, place, picked)).catch((): AddProblem => "unreadable");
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
