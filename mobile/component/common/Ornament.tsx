import type { ReactNode } from "react";
import { useLargeText } from "./useLargeText";

interface OrnamentProps {
  children: ReactNode;
}

/** A picture that says nothing that the words beside it do not, and so gives its room to large text. */
export const Ornament = ({ children }: OrnamentProps): ReactNode => (useLargeText() ? null : children);
