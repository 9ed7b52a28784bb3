import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillInput, type PillInputProps } from "./PillInput";
import { useLargeText } from "./useLargeText";

export const SearchBox = (input: PillInputProps): ReactNode => {
  const { t } = useTranslation();
  const placeholder = useLargeText() ? t("search") : input.label;
  return (
    <PillInput
      hideLabel
      icon="magnify"
      placeholder={placeholder}
      autoCorrect={false}
      returnKeyType="search"
      {...input}
    />
  );
};
