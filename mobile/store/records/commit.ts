import { enqueued } from "@passport/core/sync/outbox";
import type { OutboxItem } from "@passport/core/sync/outboxItem";
import type { Write } from "@passport/core/sync/writes";
import type { LedgerEdit, LedgerView } from "@/services/cache/ledger";
import type { NoteEdit } from "@/services/cache/notes";
import { type Device, nowText } from "@/services/device/device";
import type { OpenAccount } from "@/services/services";
import { type Outcome, saving } from "@/store/outcome";
import type { AppThunk } from "@/store/store";

export const editLedger =
  (decide: (view: LedgerView) => LedgerEdit, on?: OpenAccount): AppThunk<Promise<Outcome>> =>
  async (_dispatch, _getState, services) => {
    const account = on ?? services.account;
    if (!account) return saving(Promise.reject(new Error("Nobody is signed in.")));
    const { outbox } = account.ledger.view();
    const outcome = await saving(account.ledger.edit(decide));
    if (account.ledger.view().outbox !== outbox) void account.sync.wake();
    return outcome;
  };

export interface Commitment {
  writes?: readonly Write[];
  notes?: readonly NoteEdit[];
}

export const withWrites = (
  outbox: readonly OutboxItem[],
  writes: readonly Write[],
  device: Device,
): readonly OutboxItem[] =>
  writes.reduce((queue, write) => enqueued(queue, write, device.newId(), nowText(device.clock)), outbox);

interface Fresh {
  now: string;
  newId: () => string;
}

/**
 * The one way to change an account's records: the writes, their effects and the notes are saved in one transaction,
 * and then sent when they can be. `decide` sees the latest records and runs alone, so a check in it cannot race.
 * Work that may outlast a sign-out passes the account that it began with.
 */
export const commit =
  (decide: (view: LedgerView, fresh: Fresh) => Commitment, on?: OpenAccount): AppThunk<Promise<Outcome>> =>
  (dispatch, _getState, { device }) =>
    dispatch(
      editLedger((view) => {
        const { writes = [], notes } = decide(view, { now: nowText(device.clock), newId: () => device.newId() });
        return { outbox: withWrites(view.outbox, writes, device), notes };
      }, on),
    );
