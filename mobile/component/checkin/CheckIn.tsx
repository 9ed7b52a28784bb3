import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";

export const CheckIn = (_props: ScreenProps<"CheckIn">): ReactNode => null;
