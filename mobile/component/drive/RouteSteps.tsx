import type { ReactNode } from "react";

export const RouteSteps = (): ReactNode => null;
