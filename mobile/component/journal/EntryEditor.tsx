import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";

export const EntryEditor = (_props: ScreenProps<"EntryEditor">): ReactNode => null;
