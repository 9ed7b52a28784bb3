import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";

export const PublicProfile = (_props: ScreenProps<"PublicProfile">): ReactNode => null;
