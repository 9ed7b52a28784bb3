import type { ReactNode } from "react";

interface StopEntriesProps {
  stopId: string;
}

export const StopEntries = (_props: StopEntriesProps): ReactNode => null;
