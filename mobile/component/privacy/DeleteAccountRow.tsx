import type { ReactNode } from "react";

export const DeleteAccountRow = (): ReactNode => null;
