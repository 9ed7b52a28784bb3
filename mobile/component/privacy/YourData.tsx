import type { ReactNode } from "react";

export const YourData = (): ReactNode => null;
