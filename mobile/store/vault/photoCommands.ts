import type { PhotoPatch, PhotoSize } from "@passport/core/wire/photos";
import { fileNote, fileNotesIn, UNTRIED } from "@/services/photos/fileNotes";
import type { Outcome } from "@/store/outcome";
import { commit } from "@/store/records/commit";
import type { AppThunk } from "@/store/store";
import { selectOnline } from "@/store/sync/phoneSlice";
import { retryRefused } from "@/store/sync/syncCommands";
import { copiesOf } from "./accountCopies";
import { selectPhotoStatus } from "./uploadStatus";
import { retryAsked } from "./vaultSlice";

type Command = AppThunk<Promise<Outcome>>;

export const editPhoto = (id: string, body: PhotoPatch): Command =>
  commit(() => ({ writes: [{ kind: "updatePhoto", id, body }] }));

export const deletePhoto = (id: string): Command =>
  commit(() => ({ writes: [{ kind: "deletePhoto", id }], notes: [fileNote(id, undefined)] }));

/** Gives failed photos their six tries again. They go on from what the server holds. */
export const retryPhotos =
  (photoIds: readonly string[]): Command =>
  async (dispatch, getState) => {
    if (photoIds.some((id) => selectPhotoStatus(getState(), id) === "refused")) await dispatch(retryRefused());
    const outcome = await dispatch(
      commit((view) => ({
        notes: photoIds.flatMap((id) => {
          const note = fileNotesIn(view)[id];
          return note?.failure ? [fileNote(id, { ...note, ...UNTRIED })] : [];
        }),
      })),
    );
    dispatch(retryAsked());
    return outcome;
  };

/** A photo that is on screen is fetched whatever Pause and Wi-Fi only say: those govern what happens unasked. */
export const photoUri =
  (photoId: string, size: PhotoSize): AppThunk<Promise<string | null>> =>
  async (_dispatch, getState, { account, device }) =>
    account &&
    copiesOf(account, { device })
      .uriOf(photoId, size, selectOnline(getState()))
      .catch(() => null);
