import type { ReactNode } from "react";

export const Friends = (): ReactNode => null;
