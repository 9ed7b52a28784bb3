import { isKeptPicture, keepPicture, readKeptPicture, type ReadyPicture } from "@/services/photos/keptPictures";
import type { OpenAccount } from "@/services/services";
import type { AppThunk } from "@/store/store";
import { copiesOf } from "./accountCopies";
import { isDuplicate, recordPicture } from "./recordPicture";

const deletedAccounts = new WeakSet<OpenAccount>();

export const keepNothingFor = (account: OpenAccount): void => void deletedAccounts.add(account);

/** Saves among the files of an account that may have closed. False if it was deleted. */
export const unlessDeleted =
  (account: OpenAccount, save: () => Promise<void>): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { sessionTurn }) =>
    // The turn comes once a closing has finished clearing files.
    sessionTurn.runExclusive(async () => !deletedAccounts.has(account) && save().then(() => true));

/** A kept file goes only once its photo is recorded, so what fails now is tried again. */
export const addKeptPictures =
  (account: OpenAccount, names: readonly string[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    copiesOf(account, services).addingTurn.runExclusive(async () => {
      const files = services.device.photos.filesOf(account.userId);
      const addOne = async (name: string): Promise<void> => {
        const picture = await readKeptPicture(files, name);
        if (!picture) return;
        const isAdded = isDuplicate(account, picture.facts) || (await dispatch(recordPicture(account, picture)));
        if (isAdded) await files.remove(name);
      };
      for (const name of names.filter(isKeptPicture)) await addOne(name).catch(() => undefined);
    });

/** Keeps a picture whose account has closed, among that account's files, for when it is next open. */
export const keepForLater =
  (account: OpenAccount, picture: ReadyPicture): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const files = services.device.photos.filesOf(account.userId);
    await dispatch(unlessDeleted(account, () => keepPicture(files, services.device.newId(), picture)));
    const reopened = services.account;
    if (reopened?.userId === account.userId)
      await dispatch(addKeptPictures(reopened, await files.names().catch(() => [])));
  };
