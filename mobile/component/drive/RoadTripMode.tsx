import type { ReactNode } from "react";

export const RoadTripMode = (): ReactNode => null;
