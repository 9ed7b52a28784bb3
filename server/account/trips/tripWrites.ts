import { patchedTrips, plannedTrip, tripLeavingStop } from "@passport/core/trips/lifecycle";
import type { NewTrip, StopMark, StopState, Trip, TripPatch } from "@passport/core/wire/trips";
import { knownStop } from "../../catalogue/catalogue";
import { notFound } from "../../http/errors";
import { refuseIfOverfull } from "../recordLimits";
import { clampedTime, type Created, type UserWrite } from "../sync/userWrite";
import { ownTrip, tripUpdate } from "./tripRows";

type StopOnTrip = Pick<StopState, "tripId" | "stopId">;

export const createTrip = async (write: UserWrite, body: NewTrip): Promise<Created<Trip>> => {
  const trip = plannedTrip({ ...body, createdAt: clampedTime(write, body.createdAt) }, write.userId, write.now);
  const inserted = await write.db
    .insertInto("trips")
    .values({ ...trip, seq: write.seq })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return { status: 200, record: await ownTrip(write, body.id) };
  await refuseIfOverfull(write, "trips");
  return { status: 201, record: trip };
};

export const patchTrip = async (write: UserWrite, id: string, patch: TripPatch): Promise<void> => {
  const trip = await ownTrip(write, id);
  if (patch.currentTargetStopId) knownStop(write.catalogue, patch.currentTargetStopId);
  const active = await write.db
    .selectFrom("trips")
    .selectAll()
    .where((eb) => eb.and({ userId: write.userId, status: "active" }))
    .executeTakeFirst();
  const times = { startedAt: clampedTime(write, patch.startedAt), endedAt: clampedTime(write, patch.endedAt) };
  for (const changed of patchedTrips(trip, { ...patch, ...times }, active, write.now)) {
    await write.db.executeQuery(tripUpdate(write, changed));
  }
};

export const markStop = async (write: UserWrite, place: StopOnTrip, mark: StopMark): Promise<void> => {
  const { db, userId, seq, catalogue } = write;
  const trip = await ownTrip(write, place.tripId);
  if (!catalogue.byId.has(place.stopId)) throw notFound("stop");
  const visit = await db
    .selectFrom("visits")
    .select("id")
    .where((eb) => eb.and(place))
    .executeTakeFirst();
  const fields = {
    state: visit ? ("visited" as const) : mark.state,
    updatedAt: clampedTime(write, mark.updatedAt),
    seq,
  };
  await db
    .insertInto("stopStates")
    .values({ ...place, ...fields, userId })
    .onConflict((conflict) => conflict.columns(["tripId", "stopId"]).doUpdateSet(fields))
    .execute();
  const moved = mark.state === "skipped" ? tripLeavingStop(trip, place.stopId) : trip;
  if (moved !== trip) await db.executeQuery(tripUpdate(write, moved));
};

export const ownStopState = ({ db, userId }: UserWrite, place: StopOnTrip): Promise<StopState> =>
  db
    .selectFrom("stopStates")
    .selectAll()
    .where((eb) => eb.and({ ...place, userId }))
    .executeTakeFirstOrThrow(() => notFound("trip"));
