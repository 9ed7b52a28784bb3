import type { ReactNode } from "react";
import { PillInput, type PillInputProps } from "./PillInput";

export const SearchBox = (input: PillInputProps): ReactNode => (
  <PillInput hideLabel icon="magnify" placeholder={input.label} autoCorrect={false} returnKeyType="search" {...input} />
);
