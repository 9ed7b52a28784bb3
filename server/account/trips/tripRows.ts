import type { Trip } from "@passport/core/wire/trips";
import { notFound } from "../../http/errors";
import type { UserWrite } from "../sync/userWrite";

export const ownTrip = ({ db, userId }: Pick<UserWrite, "db" | "userId">, id: string): Promise<Trip> =>
  db
    .selectFrom("trips")
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound("trip"));

export const saveTrip = async ({ db, seq }: UserWrite, trip: Trip): Promise<void> => {
  const { title, status, startDate, startedAt, activatedAt, endedAt, currentTargetStopId } = trip;
  await db
    .updateTable("trips")
    .set({ title, status, startDate, startedAt, activatedAt, endedAt, currentTargetStopId, seq })
    .where("id", "=", trip.id)
    .execute();
};
