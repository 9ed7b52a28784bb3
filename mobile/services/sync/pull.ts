import { missingWrites } from "@passport/core/sync/missingWrites";
import { afterPull, waitingAgain } from "@passport/core/sync/outbox";
import type { OutboxItem } from "@passport/core/sync/outboxItem";
import { editFor, editsOf, noRecords, type RecordEdit, withEdits } from "@passport/core/sync/records";
import { type ChangePage, changePage } from "@passport/core/wire/changes";
import type { AccountClient } from "@/services/backend/accountClient";
import type { Answer } from "@/services/backend/answer";
import type { Ledger, LedgerEdit, LedgerView } from "@/services/cache/ledger";
import { type Device, nowText } from "@/services/device/device";
import { cursorIn, cursorNote, historyNote } from "./accountNotes";

/** The server's history was replaced, as by a restore: what it lacks goes first, and earlier verdicts no longer count. */
const rejoin = (view: LedgerView, restored: RecordEdit[], device: Device): LedgerEdit => {
  const writes = missingWrites(view.confirmed, withEdits(noRecords(), restored));
  const firstPosition = (view.outbox[0]?.position ?? 1) - writes.length;
  const resent = writes.map((write, index): OutboxItem => ({
    key: device.newId(),
    position: firstPosition + index,
    write,
    queuedAt: nowText(device.clock),
    state: "waiting",
    reason: null,
  }));
  const forgotten = editsOf(view.confirmed)
    .filter(({ record }) => record !== null)
    .map((edit) => ({ ...edit, record: undefined }));
  return { confirmed: [...forgotten, ...restored], outbox: [...resent, ...view.outbox.map(waitingAgain)] };
};

/** Brings in every change since the last pull, and answers with the last page. No push may run beside it. */
export const pull = async (client: AccountClient, ledger: Ledger, device: Device): Promise<Answer<ChangePage>> => {
  let cursor = cursorIn(ledger.view());
  // Another history is gathered whole before it is saved, so that a crash cannot leave the two mixed.
  let restored: RecordEdit[] | null = null;
  for (;;) {
    const answer = await client.ask({ url: "/changes", params: { cursor } }, changePage);
    if (answer.kind !== "ok") return answer;
    const page = answer.data;
    const edits = page.items.map(editFor);
    const notes = page.cursor === cursor ? [] : [cursorNote(page.cursor), historyNote(page.historyId)];
    if (page.restarted) restored = [];
    restored?.push(...edits);

    if (page.next === null) {
      await ledger.edit((view) => ({
        notes,
        ...(restored
          ? rejoin(view, restored, device)
          : { confirmed: edits, outbox: afterPull(view.outbox, withEdits(view.confirmed, edits)) }),
      }));
      return answer;
    }
    if (!restored) await ledger.edit(() => ({ confirmed: edits, notes }));
    cursor = page.next;
  }
};
