import type { ReactNode } from "react";

interface StopPhotosProps {
  stopId: string;
}

export const StopPhotos = (_props: StopPhotosProps): ReactNode => null;
