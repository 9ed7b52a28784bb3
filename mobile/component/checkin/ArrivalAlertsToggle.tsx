import type { ReactNode } from "react";

export const ArrivalAlertsToggle = (): ReactNode => null;
