import type { ReactNode } from "react";

export const ReadingsToggle = (): ReactNode => null;
