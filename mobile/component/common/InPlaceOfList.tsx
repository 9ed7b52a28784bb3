import type { ReactNode } from "react";
import { ScrollView } from "react-native";

interface InPlaceOfListProps {
  /** Kept free at the end, for what floats there. */
  clearance?: number;
  children: ReactNode;
}

/** Holds an empty, loading or error state in a `Screen` that has `scroll={false}`, and scrolls if that overflows. */
export const InPlaceOfList = ({ clearance, children }: InPlaceOfListProps): ReactNode => (
  <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, paddingBottom: clearance }}>
    {children}
  </ScrollView>
);
