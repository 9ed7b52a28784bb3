import type { ReactNode } from "react";

export const OfflineLine = (): ReactNode => null;
