import type { ReactNode } from "react";
export const LocationOffer = (): ReactNode => null;
