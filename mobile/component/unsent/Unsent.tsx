import type { ReactNode } from "react";

export const Unsent = (): ReactNode => null;
