import { isAnyOf } from "@reduxjs/toolkit";
import { photoCreation, type Write } from "@passport/core/sync/writes";
import type { LedgerView } from "@/services/cache/ledger";
import type { Unsubscribe } from "@/services/device/device";
import { fileNote, fileNotesIn, noteCorrections, photoIdOf, unsentPhotoIds } from "@/services/photos/fileNotes";
import { isYetToBeAdded } from "@/services/photos/keptPictures";
import type { OpenAccount } from "@/services/services";
import { uploadQueue } from "@/services/uploads/uploadQueue";
import type { Feature } from "@/store/feature";
import { listen, onChange } from "@/store/listen";
import { commit } from "@/store/records/commit";
import { ledgerChanged, selectRecords } from "@/store/records/ledgerSlice";
import type { AppThunk } from "@/store/store";
import { selectOutboxDrained } from "@/store/sync/outboxSelectors";
import { connectionChanged, foregroundChanged, selectInForeground } from "@/store/sync/phoneSlice";
import { syncSettled } from "@/store/sync/syncSlice";
import { copiesOf } from "./accountCopies";
import { pickingNote, recoverPicked } from "./addPhotos";
import { addWaitingShots } from "./cameraShots";
import { addKeptPictures, keepNothingFor } from "./latePictures";
import { avatarNote } from "./serverPicture";
import { selectTransfersAllowed, selectWaitingPhotoCount } from "./uploadStatus";
import { queueEmptied, queueRested, queueStarted, retryAsked, uploadFinished, uploadMoved } from "./vaultSlice";

const runUploads =
  (account: OpenAccount): AppThunk<Unsubscribe[]> =>
  (dispatch, getState, { device }) => {
    const queue = uploadQueue({
      account,
      device,
      isAllowed: () => selectTransfersAllowed(getState()),
      isOutboxDrained: () => selectOutboxDrained(getState()),
      onStart: () => dispatch(queueStarted()),
      onProgress: (photoId, share) => account.closed.aborted || dispatch(uploadMoved({ photoId, share })),
      onSent: () => selectWaitingPhotoCount(getState()) > 0 && dispatch(uploadFinished()),
      onRest: (backoff) => dispatch(queueRested(backoff)),
    });
    const afterSync = (): void => {
      const { vault, sync } = getState();
      if (vault.backoff === "unreachable" && !sync.trouble) queue.hurry();
      else queue.review();
    };
    return [
      dispatch(
        listen({ matcher: isAnyOf(connectionChanged, foregroundChanged, retryAsked), effect: () => queue.hurry() }),
      ),
      dispatch(onChange(selectTransfersAllowed, () => queue.hurry())),
      dispatch(listen({ actionCreator: ledgerChanged, effect: () => queue.review() })),
      dispatch(listen({ actionCreator: syncSettled, effect: afterSync })),
      dispatch(onChange(selectWaitingPhotoCount, (count) => count === 0 && dispatch(queueEmptied()))),
    ];
  };

const keepFilesInStep =
  (account: OpenAccount): AppThunk<Unsubscribe[]> =>
  (dispatch, getState, services) => {
    const copies = copiesOf(account, services);
    const follow = (): void => {
      if (noteCorrections(account.ledger.view()).length > 0) {
        void dispatch(commit((view) => ({ notes: noteCorrections(view) }), account));
      }
      // What fails now is tried again at the next change or launch.
      copies.tidy().catch(() => undefined);
    };
    const fetchThumbnails = (): void => {
      const mayFetch = (): boolean => selectTransfersAllowed(getState()) && !getState().sync.trouble;
      copies.fetchThumbnails(mayFetch).catch(() => undefined);
    };
    follow();
    return [
      dispatch(onChange((state) => selectRecords(state).photo, follow)),
      dispatch(listen({ actionCreator: syncSettled, effect: fetchThumbnails })),
    ];
  };

/** Sign-out forgets the records, so each unsent photo's is queued again. Repeating a create changes nothing. */
const recreations = (view: LedgerView): Write[] => {
  const queued = view.outbox.flatMap(({ write, state }) =>
    write.kind === "createPhoto" && state !== "accepted" ? [write.body.id] : [],
  );
  return unsentPhotoIds(view).flatMap((photoId): Write[] => {
    const photo = view.records.photo[photoId];
    return photo && !queued.includes(photoId) ? [photoCreation(photo)] : [];
  });
};

/** The folder holds two files a photo, and a phone lists it on the JavaScript thread, so it is listed once. */
const addHeldPictures =
  (account: OpenAccount): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const files = device.photos.filesOf(account.userId);
    const names = await files.names().catch(() => []);
    await Promise.all([dispatch(addKeptPictures(account, names)), dispatch(addWaitingShots(account, names))]);
  };

export const vaultFeature: Feature = {
  openAccount: (account) => (dispatch) => {
    const addLatePictures = (): void => {
      void dispatch(addHeldPictures(account));
      void dispatch(recoverPicked(account));
    };
    const stops = [
      ...dispatch(keepFilesInStep(account)),
      ...dispatch(runUploads(account)),
      dispatch(onChange(selectInForeground, addLatePictures)),
    ];
    account.closed.addEventListener("abort", () => {
      stops.forEach((stop) => stop());
      // The last chance: Android holds a recovered picture only in memory.
      void dispatch(recoverPicked(account));
    });
    addLatePictures();
  },

  lastEdit: (view) => {
    const sentIds = Object.entries(fileNotesIn(view)).flatMap(([photoId, { sent }]) => (sent ? [photoId] : []));
    const notes = [...sentIds.map((id) => fileNote(id, undefined)), pickingNote(undefined), avatarNote(undefined)];
    return { notes, writes: recreations(view) };
  },

  leaveAccount:
    (account) =>
    async (_dispatch, _getState, { device }) => {
      const [files, unsent] = [device.photos.filesOf(account.userId), new Set(unsentPhotoIds(account.ledger.view()))];
      const names = await files.names();
      const spare = names.filter((name) => !unsent.has(photoIdOf(name)) && !isYetToBeAdded(name));
      if (spare.length === names.length) return files.clear();
      for (const name of spare) await files.remove(name);
    },

  forgetAccount:
    (account) =>
    (_dispatch, _getState, { device }) => {
      keepNothingFor(account);
      return device.photos.filesOf(account.userId).clear();
    },
};
