import { openPhotoCopies, type PhotoCopies } from "@/services/photos/photoCopies";
import type { OpenAccount, Services } from "@/services/services";

const opened = new WeakMap<OpenAccount, PhotoCopies>();

/** One for each sign-in. */
export const copiesOf = (account: OpenAccount, { device }: Pick<Services, "device">): PhotoCopies => {
  const copies = opened.get(account) ?? openPhotoCopies(account, device.photos);
  opened.set(account, copies);
  return copies;
};
