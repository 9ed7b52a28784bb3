import type { ReactNode } from "react";

export const ProfilePrivacy = (): ReactNode => null;
