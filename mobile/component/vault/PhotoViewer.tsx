import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";

export const PhotoViewer = (_props: ScreenProps<"PhotoViewer">): ReactNode => null;
