import type { ReactNode } from "react";

export const RouteMapScreen = (): ReactNode => null;
