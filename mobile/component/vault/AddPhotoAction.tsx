import type { ReactNode } from "react";

interface AddPhotoActionProps {
  stopId: string;
}

export const AddPhotoAction = (_props: AddPhotoActionProps): ReactNode => null;
