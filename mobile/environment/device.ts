import type { Device } from "@/services/device/device";
import { platformDevice } from "@/services/device/platformDevice";

/** The demo build swaps this file for its twin. */
export const device: Device = platformDevice;
