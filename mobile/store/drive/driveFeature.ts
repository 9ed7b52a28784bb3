import type { Feature } from "@/store/feature";

export const driveFeature: Feature = {};
