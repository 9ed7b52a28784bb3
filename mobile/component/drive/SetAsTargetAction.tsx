import type { ReactNode } from "react";

interface SetAsTargetActionProps {
  stopId: string;
}

export const SetAsTargetAction = (_props: SetAsTargetActionProps): ReactNode => null;
