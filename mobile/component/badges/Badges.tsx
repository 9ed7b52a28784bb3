import type { ReactNode } from "react";

export const Badges = (): ReactNode => null;
