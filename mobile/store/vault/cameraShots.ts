import { blankMetadata } from "@passport/core/photos/blankMetadata";
import { jpegLayout } from "@passport/core/photos/jpeg";
import { i18n } from "@/i18n/i18n";
import type { FileBytes, PickedFile } from "@/services/photos/photoDevice";
import { countTry, forgetTries, isShot, type Origin, originOfShot, shotName } from "@/services/photos/waitingShots";
import type { OpenAccount } from "@/services/services";
import type { AppThunk } from "@/store/store";
import { type Adding, addInTurn, addPicture, problemOf } from "./addPicture";
import { unlessDeleted } from "./latePictures";
import { isDuplicate } from "./recordPicture";
import { type AddProblem, pictureHandled, picturesChosen } from "./vaultSlice";

/** A shot whose decoding kills the app would otherwise do so at every launch. */
const MOST_TRIES = 3;

const addKeptShot =
  (account: OpenAccount, name: string): Adding =>
  async (dispatch, _getState, { device: { photos } }) => {
    const [files, origin] = [photos.filesOf(account.userId), originOfShot(name)];
    const shot = photos.picker.reopen(account.userId, name);
    const attempt: Adding = async () => {
      if (isDuplicate(account, origin)) return "duplicate";
      const tries = await countTry(files, name).catch(() => null);
      if (tries === null) return "storageFull";
      return tries > MOST_TRIES ? "unreadable" : dispatch(addPicture(account, origin, shot));
    };
    const problem = await dispatch(attempt).catch((error: unknown) => problemOf(error, "shotTriesAgain"));
    // The file is a sound JPEG, so the likely cause is a passing lack of memory. The try counts.
    if (problem === "shotTriesAgain") return problem;
    await forgetTries(files, name).catch(() => undefined);
    if (problem === "storageFull") return "shotWaits";
    await shot.discard().catch(() => undefined);
    return problem;
  };

interface Shot {
  picked: PickedFile;
  bytes: FileBytes;
  orientation: number;
}

/** A shot has no other copy, so it moves to the account's files before anything is tried. Its position does not. */
export const addShot =
  (account: OpenAccount, origin: Origin, { picked, bytes, orientation }: Shot): Adding =>
  async (dispatch) => {
    const [layout, name] = [jpegLayout(bytes), shotName(origin)];
    if (typeof layout === "string") return dispatch(addPicture(account, origin, picked));
    const keep = (): Promise<void> => picked.keepAs(account.userId, name, blankMetadata(bytes, layout, orientation));
    const isKept = await dispatch(unlessDeleted(account, keep)).catch(() => false);
    return dispatch(isKept ? addKeptShot(account, name) : addPicture(account, origin, picked));
  };

const NOT_NEWS: AddProblem[] = ["shotWaits", "shotTriesAgain", "duplicate"];

/** Adds the shots that a full disk or a kill held up. The traveller hears only of those whose wait has ended. */
export const addWaitingShots =
  (account: OpenAccount, names: readonly string[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const files = device.photos.filesOf(account.userId);
    for (const name of names.filter(isShot).sort()) {
      const addIfStillThere: Adding = async () =>
        (await files.names()).includes(name) ? dispatch(addKeptShot(account, name)) : "duplicate";
      const report = await dispatch(addInTurn(account, i18n.t("vault:add.earlierShot"), addIfStillThere));
      if (!report) return;
      if (report.problems.some(({ problem }) => NOT_NEWS.includes(problem))) continue;
      dispatch(picturesChosen(1));
      dispatch(pictureHandled(report));
    }
  };
