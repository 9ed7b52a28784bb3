import { listOf } from "@passport/core/sync/records";
import type { Photo } from "@passport/core/wire/photos";
import { fileNote, fileNotesIn } from "@/services/photos/fileNotes";
import type { ReadyPicture } from "@/services/photos/keptPictures";
import { noteFor } from "@/services/photos/photoCopies";
import type { OpenAccount } from "@/services/services";
import { commit } from "@/store/records/commit";
import type { AppThunk } from "@/store/store";
import { copiesOf } from "./accountCopies";

type Likeness = Pick<Photo, "stopId" | "fingerprint">;

const earlierPhoto = ({ ledger }: OpenAccount, { stopId, fingerprint }: Likeness): Photo | undefined =>
  listOf(ledger.view().records.photo).find((photo) => photo.fingerprint === fingerprint && photo.stopId === stopId);

/** A photo that no phone is known to be able to send is completed by adding its picture again. */
export const isDuplicate = (account: OpenAccount, picture: Likeness): boolean => {
  const earlier = earlierPhoto(account, picture);
  if (!earlier) return false;
  const note = fileNotesIn(account.ledger.view())[earlier.id];
  return earlier.uploadState === "done" || (!!note && note.failure?.cause !== "damaged");
};

/** False if the disk is full or the account has closed. Nothing is then left behind. */
export const recordPicture =
  (account: OpenAccount, { facts, full, thumb }: ReadyPicture): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    const note = await noteFor(services.device.photos, full, false);
    if (account.closed.aborted) return false;
    const earlier = earlierPhoto(account, facts);
    const [id, copies] = [earlier?.id ?? services.device.newId(), copiesOf(account, services)];
    const record = commit(
      () => ({ writes: earlier ? [] : [{ kind: "createPhoto", body: { id, ...facts } }], notes: [fileNote(id, note)] }),
      account,
    );
    // The files come first, so that no record ever lacks them.
    const saved = await copies
      .save(id, "full", full)
      .then(() => copies.save(id, "thumb", thumb))
      .then(() => dispatch(record))
      .catch(() => null);
    if (!saved?.ok) await copies.remove(id).catch(() => undefined);
    return saved?.ok ?? false;
  };
