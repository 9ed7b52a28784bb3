import type { Device } from "@/services/device/device";
import type { OpenAccount } from "@/services/services";
import { fileNote, fileNotesIn, photoIdOf } from "./fileNotes";

/** At sign-out, photos that the server has leave the phone. Unsent ones wait for the same account's return. */
export const leavePhotos = async (
  { userId, ledger }: Pick<OpenAccount, "userId" | "ledger">,
  { photos }: Pick<Device, "photos">,
): Promise<void> => {
  await ledger.edit((view) => ({
    notes: Object.entries(fileNotesIn(view)).flatMap(([id, { sent }]) => (sent ? [fileNote(id, undefined)] : [])),
  }));
  const [files, unsent] = [photos.filesOf(userId), fileNotesIn(ledger.view())];
  for (const name of await files.names()) if (!unsent[photoIdOf(name)]) await files.remove(name);
};
