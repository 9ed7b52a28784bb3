import type { Feature } from "@/store/feature";

export const vaultFeature: Feature = {};
