import type { Feature } from "@/store/feature";

export const privacyFeature: Feature = {};
