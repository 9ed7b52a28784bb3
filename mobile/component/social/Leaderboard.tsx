import type { ReactNode } from "react";

export const Leaderboard = (): ReactNode => null;
