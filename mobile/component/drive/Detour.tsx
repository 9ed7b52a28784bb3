import type { ReactNode } from "react";

export const Detour = (): ReactNode => null;
