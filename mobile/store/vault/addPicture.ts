import { PHOTO_MOST_BYTES } from "@passport/core/wire/photos";
import type { PickedFile } from "@/services/photos/photoDevice";
import { NoRoomError, preparePhoto } from "@/services/photos/preparePhoto";
import type { Origin } from "@/services/photos/waitingShots";
import type { OpenAccount } from "@/services/services";
import type { AppThunk } from "@/store/store";
import { copiesOf } from "./accountCopies";
import { keepForLater } from "./latePictures";
import { recordPicture } from "./recordPicture";
import type { AddProblem, AddReport } from "./vaultSlice";

/** Gives null once the picture is safe. */
export type Adding = AppThunk<Promise<AddProblem | null>>;

export const problemOf = (error: unknown, otherwise: AddProblem = "unreadable"): AddProblem =>
  error instanceof NoRoomError ? "storageFull" : otherwise;

export const addPicture =
  (account: OpenAccount, origin: Origin, picked: PickedFile): Adding =>
  async (dispatch) => {
    const { full, thumb, width, height } = await preparePhoto(picked);
    if (full.length > PHOTO_MOST_BYTES) return "tooLarge";

    const picture = { facts: { ...origin, width, height }, full, thumb };
    if (await dispatch(recordPicture(account, picture))) return null;
    if (!account.closed.aborted) return "storageFull";
    return dispatch(keepForLater(account, picture)).then(
      () => null,
      () => "storageFull",
    );
  };

/** Waits for the pictures before it. Null if the account has closed, and there is nobody to tell. */
export const addInTurn =
  (account: OpenAccount, name: string, adding: Adding): AppThunk<Promise<AddReport | null>> =>
  (dispatch, _getState, services) =>
    copiesOf(account, services).addingTurn.runExclusive(async () => {
      const badgeIds = (): string[] => Object.keys(account.ledger.view().records.badge);
      const before = new Set(badgeIds());
      const problem = await dispatch(adding).catch(problemOf);
      if (account.closed.aborted) return null;
      const newBadgeIds = badgeIds().filter((id) => !before.has(id));
      return { added: problem ? 0 : 1, problems: problem ? [{ name, problem }] : [], newBadgeIds };
    });
