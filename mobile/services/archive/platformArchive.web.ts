import { ARCHIVE_NAME, ARCHIVE_PATH, ARCHIVE_TYPE, type ArchiveSaver } from "./archiveSaver";

let offeredUrl = "";
const forget = (): void => URL.revokeObjectURL(offeredUrl);

export const platformArchive: ArchiveSaver = {
  forget,
  save: async ({ client, closed }) => {
    const answer = await client.ask({ url: ARCHIVE_PATH, responseType: "blob", signal: closed }, ({ data }) =>
      data instanceof Blob && data.type === ARCHIVE_TYPE ? data : undefined,
    );
    if (answer.kind !== "ok") return answer;
    forget();
    offeredUrl = URL.createObjectURL(answer.data);
    Object.assign(document.createElement("a"), { href: offeredUrl, download: ARCHIVE_NAME }).click();
    return { kind: "ok", data: true };
  },
};
