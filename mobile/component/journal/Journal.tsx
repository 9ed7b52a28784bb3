import type { ReactNode } from "react";

export const Journal = (): ReactNode => null;
