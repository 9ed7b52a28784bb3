import type { ReactNode } from "react";

export const Vault = (): ReactNode => null;
