import { GeofencingEventType, type LocationRegion } from "expo-location";
import { defineTask } from "expo-task-manager";
import { CROSSING_TASK } from "@/services/notifier/alertSystem";
import { runningApp } from "@/store/runningApp";
import { fenceCrossed } from "./alertCommands";

// Defined at module level, because the system may start the app for this alone, with no views mounted.
defineTask<{ eventType: GeofencingEventType; region: LocationRegion }>(CROSSING_TASK, async ({ data, error }) => {
  if (error) return;
  const store = await runningApp();
  const entered = data.eventType === GeofencingEventType.Enter;
  await store.dispatch(fenceCrossed({ fenceId: data.region.identifier ?? "", entered }));
});
