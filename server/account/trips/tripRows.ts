import type { Trip } from "@passport/core/wire/trips";
import type { CompiledQuery } from "kysely";
import { notFound } from "../../http/errors";
import type { Owner, UserWrite } from "../sync/userWrite";

export const ownTrip = ({ db, userId }: Owner, id: string): Promise<Trip> =>
  db
    .selectFrom("trips")
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound("trip"));

export const tripUpdate = ({ db, seq }: Pick<UserWrite, "db" | "seq">, trip: Trip): CompiledQuery => {
  const { title, status, startDate, startedAt, activatedAt, endedAt, currentTargetStopId } = trip;
  return db
    .updateTable("trips")
    .set({ title, status, startDate, startedAt, activatedAt, endedAt, currentTargetStopId, seq })
    .where("id", "=", trip.id)
    .compile();
};
